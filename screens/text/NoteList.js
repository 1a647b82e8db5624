import { useRouter } from 'expo-router';
import EmptyState from '../../components/EmptyState';
import IconTile from '../../components/IconTile';
import ListCard from '../../components/ListCard';
import SwipeList from '../../components/SwipeList';
import { useSearch } from '../../hooks/useSearch';
import { useTabBarClearance } from '../../hooks/useTabBarClearance';
import { deleteNote } from '../../stores/noteActions';
import { notes } from '../../stores/notes';
import { describeNote, searchNotes } from '../../utils/text/noteText';
import { whenText } from '../../utils/words';

export default function NoteList({ query, header }) {
  const router = useRouter();
  const clearance = useTabBarClearance();
  const allNotes = notes.useAll();
  const { rows } = useSearch(searchNotes, allNotes, query);

  function renderNote(note) {
    const { title, preview } = describeNote(note);
    return (
      <ListCard
        leading={<IconTile icon="document-text-outline" tone="teal" />}
        title={title}
        caption={[whenText(note.createdAt), preview].filter(Boolean).join(' · ')}
        onPress={() => router.push({ pathname: '/note', params: { id: note.id } })}
      />
    );
  }

  const empty =
    allNotes.length > 0 ? (
      <EmptyState icon="search-outline" title="No notes match" hint="Try another word." />
    ) : (
      <EmptyState
        icon="document-text-outline"
        title="No notes yet"
        hint="Text from photos and PDFs can be kept here."
        action={{ title: 'Recognise text', onPress: () => router.push('/recognise') }}
      />
    );

  return (
    <SwipeList
      data={rows}
      header={header}
      empty={empty}
      renderItem={renderNote}
      labelOf={(note) => describeNote(note).title}
      onDelete={deleteNote}
      bottomPadding={clearance}
    />
  );
}
