import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Row from '../../common/Row';
import { fitImage } from '../../domain/documentLayout';
import { colors, spacing } from '../../theme';
import DocumentImage from './DocumentImage';
import DocumentText from './DocumentText';

const LOGO_BOUNDS = { width: 60, height: 44 };
// A logo wider than this goes above the shop's name.
const WIDE_LOGO_ASPECT_RATIO = 1.8;
const WIDE_LOGO_BOUNDS = { width: 170, height: 44 };
// Longer words would break between the logo and the number on a 320-point phone.
const LONG_NAME_WORD_PATTERN = /\S{16}/;
const LONG_DETAIL_WORD_PATTERN = /\S{24}/;

const hasLongWord = ({ name, details }) =>
  LONG_NAME_WORD_PATTERN.test(name) ||
  details.some(text => LONG_DETAIL_WORD_PATTERN.test(text));

const DetailLines = ({ details = [] }) =>
  details.map((text, index) => <DocumentText key={index}>{text}</DocumentText>);

const Fact = ({ label, value, details, style }) => (
  <View style={style}>
    <DocumentText variant="label">{label}</DocumentText>
    <DocumentText variant="strong">{value}</DocumentText>
    <DetailLines details={details} />
  </View>
);

const DocumentHeader = ({ document, logoUri, onImageLoadingChange }) => {
  const { t } = useTranslation('document');
  const { accentColor, logo, shop, heading, customer, dates } = document;
  const isLogoWide =
    Boolean(logo) && logo.width / logo.height > WIDE_LOGO_ASPECT_RATIO;
  const logoImage = logoUri ? (
    <DocumentImage
      uri={logoUri}
      label={t('logo_label')}
      style={fitImage(logo, isLogoWide ? WIDE_LOGO_BOUNDS : LOGO_BOUNDS)}
      onLoadingChange={onImageLoadingChange}
    />
  ) : null;
  const isLogoAbove = Boolean(logoUri) && (isLogoWide || hasLongWord(shop));
  const shopText = (
    <>
      <DocumentText variant="heading">{shop.name}</DocumentText>
      <DetailLines details={shop.details} />
    </>
  );

  return (
    <View style={styles.header}>
      <Row align="flex-start" gap={10}>
        {logoImage}
        <View style={styles.shop}>{!isLogoAbove && shopText}</View>
        <View style={styles.number}>
          <DocumentText variant="label">{heading.label}</DocumentText>
          <DocumentText variant="heading" style={{ color: accentColor }}>
            {heading.number}
          </DocumentText>
        </View>
      </Row>
      {isLogoAbove && <View>{shopText}</View>}
      <Row wrap align="flex-start" style={styles.facts}>
        <Fact {...customer} style={styles.customer} />
        <Row align="flex-start" gap={spacing.lg}>
          {dates.map(date => (
            <Fact key={date.label} {...date} />
          ))}
        </Row>
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  shop: { flex: 1 },
  number: { alignItems: 'flex-end' },
  facts: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: 10,
    backgroundColor: colors.page,
  },
  // With flexShrink too, Yoga gives the row's only flexible child no basis, and the row never wraps.
  customer: { flexGrow: 1, maxWidth: '100%' },
});

export default DocumentHeader;
