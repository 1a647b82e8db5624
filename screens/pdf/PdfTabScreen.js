import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../../components/EmptyState';
import Segmented from '../../components/Segmented';
import TabPage from '../../components/TabPage';
import TabTitle from '../../components/TabTitle';
import { SPACE } from '../../constants/layout';
import { useTabBarClearance } from '../../hooks/useTabBarClearance';
import { pdfDocs } from '../../stores/pdfDocs';
import PdfList from './parts/PdfList';
import ToolSection from './parts/ToolSection';
import { PDF_TOOLS } from './tools';

const HEADING = { title: 'PDF', subtitle: 'Scan, convert, edit and sign' };

const VIEWS = [
  { value: 'tools', label: 'Tools', icon: 'construct-outline' },
  { value: 'saved', label: 'Saved PDFs', icon: 'folder-outline' },
];

const SECTIONS = [...new Set(PDF_TOOLS.map((tool) => tool.section))];

export default function PdfTabScreen() {
  const [view, setView] = useState('tools');
  const docs = pdfDocs.useAll();
  const bottomPadding = useTabBarClearance();
  const views = <Segmented options={VIEWS} value={view} onChange={setView} />;

  if (view === 'tools') {
    return (
      <TabPage {...HEADING}>
        {views}
        {SECTIONS.map((title) => (
          <ToolSection
            key={title}
            title={title}
            tools={PDF_TOOLS.filter((tool) => tool.section === title)}
          />
        ))}
      </TabPage>
    );
  }

  return (
    <TabPage scroll={false}>
      <PdfList
        docs={docs}
        bottomPadding={bottomPadding}
        header={
          <View style={styles.header}>
            <TabTitle {...HEADING} />
            {views}
          </View>
        }
        empty={
          <EmptyState
            icon="documents-outline"
            title="No saved PDFs"
            hint="What you scan, merge, split or sign is kept here."
            action={{ title: 'Choose a tool', onPress: () => setView('tools') }}
          />
        }
      />
    </TabPage>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.lg, marginBottom: 6 } });
