import { useRouter } from 'expo-router';
import EmptyState from '../../components/EmptyState';

const HINTS = {
  history: 'Codes that you scan are listed here.',
  favorites: 'Tap the star on a code to keep it close.',
  barcode: 'Scan a barcode, or make one under Create.',
};

export default function NoCodes({ isLibraryEmpty, isSearching, filterId }) {
  const router = useRouter();
  if (isLibraryEmpty) {
    return (
      <EmptyState
        icon="qr-code-outline"
        title="Your Library is empty"
        hint="Codes you create or scan appear here."
        action={{ title: 'Create QR', icon: 'add', onPress: () => router.push('/qr-editor') }}
      />
    );
  }
  if (isSearching)
    return <EmptyState icon="search" title="No matches" hint="Try another word or filter." />;
  return (
    <EmptyState
      icon="file-tray-outline"
      title="Nothing here yet"
      hint={HINTS[filterId] ?? 'Open a code to save it or move it to a folder.'}
    />
  );
}
