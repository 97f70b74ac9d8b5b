import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Row from '../../common/Row';
import { colors, shadows, spacing } from '../../theme';
import DocumentHeader from './DocumentHeader';
import DocumentImage from './DocumentImage';
import DocumentLine from './DocumentLine';
import DocumentText from './DocumentText';
import DocumentTotals from './DocumentTotals';

const Section = ({ label, style, children }) => (
  <View style={[styles.section, style]}>
    <DocumentText variant="label">{label}</DocumentText>
    {children}
  </View>
);

/**
 * Lays out a `buildQuoteDocument` result. `imageUris` maps a photo id to its URL; an image without
 * one is left out. `ref` and `onLayout` belong to the opaque page that is captured as the image.
 */
const QuoteDocumentView = ({
  document,
  imageUris,
  ref,
  onLayout,
  onImageLoadingChange,
}) => {
  const { t } = useTranslation('document');
  const { accentColor, logo, lines, totalRows, note, photos, terms } = document;
  const availablePhotos = photos.items.filter(({ id }) => imageUris[id]);

  return (
    <View style={styles.frame}>
      <View
        ref={ref}
        collapsable={false}
        style={styles.page}
        onLayout={onLayout}
      >
        <View style={[styles.accentBar, { backgroundColor: accentColor }]} />
        <View style={styles.content}>
          <DocumentHeader
            document={document}
            logoUri={imageUris[logo?.id]}
            onImageLoadingChange={onImageLoadingChange}
          />
          {lines.map(line => (
            <DocumentLine key={line.id} line={line} accentColor={accentColor} />
          ))}
          <DocumentTotals rows={totalRows} accentColor={accentColor} />
          {note && (
            <Section
              label={note.label}
              style={[styles.note, { borderLeftColor: accentColor }]}
            >
              <DocumentText style={styles.noteText}>{note.text}</DocumentText>
            </Section>
          )}
          {availablePhotos.length > 0 && (
            <Section label={photos.label}>
              <Row wrap gap={6}>
                {availablePhotos.map(({ id }, index) => (
                  <DocumentImage
                    key={id}
                    uri={imageUris[id]}
                    label={t('photo_label', { position: index + 1 })}
                    style={styles.photo}
                    onLoadingChange={onImageLoadingChange}
                  />
                ))}
              </Row>
            </Section>
          )}
          {terms && (
            <Section label={terms.label}>
              <DocumentText>{terms.text}</DocumentText>
            </Section>
          )}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { borderRadius: 6, overflow: 'hidden', ...shadows.header },
  page: { backgroundColor: colors.surface },
  accentBar: { height: 6 },
  content: { padding: spacing.lg },
  section: { gap: spacing.xxs, marginTop: spacing.md },
  note: { paddingLeft: spacing.sm, borderLeftWidth: 2 },
  noteText: { color: colors.text },
  photo: {
    width: '48.7%',
    aspectRatio: 4 / 3,
    borderRadius: 8,
    backgroundColor: colors.page,
  },
});

export default memo(QuoteDocumentView);
