import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Inline from '../../../components/Inline';
import Page from '../../../components/Page';
import { useGoBack } from '../../../hooks/useGoBack';
import { saveToFiles, shareFile } from '../../../stores/deliver';
import { deleteRecord, renameRecord } from '../../../stores/namedRecords';
import { pdfDocs } from '../../../stores/pdfDocs';
import { docCaption, docFile } from '../../../utils/pdf/savedPdf';
import { PDF_TOOLS } from '../tools';
import PageBrowser from './PageBrowser';
import ToolSection from './ToolSection';

export default function PdfDetail({ doc, notice, firstPage }) {
  const goBack = useGoBack();

  function remove() {
    goBack();
    deleteRecord(pdfDocs, doc);
  }

  return (
    <Page
      title="Saved PDF"
      actions={<IconButton icon="trash-outline" tone="danger" label="Delete" onPress={remove} />}
      footer={
        <>
          <Button
            grow
            variant="tinted"
            title="Save to files"
            onPress={() => saveToFiles([docFile(doc)])}
          />
          <Button grow icon="share-outline" title="Share" onPress={() => shareFile(docFile(doc))} />
        </>
      }
    >
      {notice}
      <Inline>
        <View style={styles.fill}>
          <AppText variant="cardTitle">{doc.name}</AppText>
          <AppText variant="caption" tone="muted">
            {docCaption(doc)}
          </AppText>
        </View>
        <IconButton
          icon="create-outline"
          variant="filled"
          tone="accent"
          label="Rename"
          onPress={() => renameRecord(pdfDocs, doc)}
        />
      </Inline>
      <PageBrowser location={doc.fileUri} pageCount={doc.pageCount} firstPage={firstPage} />
      <ToolSection
        title="Use in"
        tools={PDF_TOOLS.filter((tool) => tool.takesPdf)}
        docId={doc.id}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
