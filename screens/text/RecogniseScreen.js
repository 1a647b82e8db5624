import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import Row from '../../components/Row';
import Section from '../../components/Section';
import StoredImage from '../../components/StoredImage';
import { RADIUS } from '../../constants/layout';
import { countOf } from '../../utils/words';
import { useRecognition } from './useRecognition';

export default function RecogniseScreen() {
  const { last, readFromCamera, readFromPhotos, reopen } = useRecognition();
  const footer = (
    <>
      <Button title="Choose photos" variant="tinted" grow onPress={readFromPhotos} />
      <Button title="Take photo" icon="camera" grow onPress={readFromCamera} />
    </>
  );
  return (
    <Page title="Recognise text" footer={footer}>
      {last ? (
        <Section>
          <Row
            title={last.pages ? 'Show the last text' : 'Try again'}
            description={countOf(last.photos.length, 'photo')}
            leading={
              <StoredImage location={last.photos[0].uri} resizeMode="cover" style={styles.thumb} />
            }
            onPress={reopen}
          />
        </Section>
      ) : (
        <EmptyState
          icon="text-outline"
          title="Turn a picture into text"
          hint="Pages, receipts and screenshots are read on this device."
        />
      )}
      <Section title="What it reads">
        <Row
          icon="language-outline"
          title="Printed Latin script"
          description="English, French, German, Spanish and others, with accents and currency signs. Not handwriting, Greek, Cyrillic, Arabic or Asian scripts."
        />
        <Row
          icon="sunny-outline"
          tone="warning"
          title="Any way up"
          description="Turned and slanted pages are fine. Fill the frame, in even light."
        />
      </Section>
    </Page>
  );
}

const styles = StyleSheet.create({ thumb: { width: 48, height: 48, borderRadius: RADIUS.chip } });
