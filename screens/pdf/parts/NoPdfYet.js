import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';

/** What a tool shows until it has a file. `picker` comes from `usePdfPicker`. */
export default function NoPdfYet({ picker, action = 'Choose a PDF', children, ...message }) {
  return (
    <EmptyState
      {...message}
      action={{ title: action, icon: 'folder-open-outline', onPress: picker.pickFiles }}
    >
      {picker.pickSaved ? (
        <Button variant="plain" title="Use a saved PDF" onPress={picker.pickSaved} />
      ) : null}
      {children}
    </EmptyState>
  );
}
