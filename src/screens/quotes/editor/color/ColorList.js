import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import Icon from '../../../../common/Icon';
import IconTile from '../../../../common/IconTile';
import ListRow from '../../../../common/ListRow';
import ColorDot from '../../../../components/ColorDot';
import SwatchGrid from '../../../../components/SwatchGrid';
import {
  groupColorChoices,
  searchColorChoices,
} from '../../../../domain/colorChoices';
import { findColorByName } from '../../../../domain/colors';
import { colors } from '../../../../theme';
import { SHEET_LIST_PROPS, sheetListStyles } from '../shared/sheetList';
import SheetSectionTitle from '../shared/SheetSectionTitle';

const SWATCH_SIZE = 36;

const SwatchSection = ({ title, swatches, ...gridProps }) =>
  swatches.length > 0 && (
    <>
      <SheetSectionTitle title={title} />
      <SwatchGrid label={title} swatches={swatches} {...gridProps} />
    </>
  );

const CustomColorRow = ({ title, subtitle, onPress }) => (
  <ListRow
    aria-label={title}
    accessibilityHint={subtitle}
    title={title}
    subtitle={subtitle}
    leading={<IconTile icon="plus" size={SWATCH_SIZE} />}
    onPress={onPress}
    style={sheetListStyles.row}
  />
);

const ColorList = ({
  savedColors,
  searchText,
  selectedName,
  onSelect,
  onCreate,
}) => {
  const { t } = useTranslation('editor');
  const groups = useMemo(() => groupColorChoices(savedColors), [savedColors]);
  const listedColors = searchText
    ? searchColorChoices(savedColors, searchText)
    : groups.ralColors;

  const browseHeader = (
    <>
      <SwatchSection
        title={t('recent')}
        swatches={groups.recentColors}
        selectedName={selectedName}
        onSelect={onSelect}
      />
      <SwatchSection
        title={t('common_powders')}
        swatches={groups.commonColors}
        selectedName={selectedName}
        onSelect={onSelect}
      />
      <CustomColorRow
        title={t('own_color')}
        subtitle={t('own_color_hint')}
        onPress={onCreate}
      />
      <SheetSectionTitle title={t('ral_classic')} />
    </>
  );

  const searchFooter = (
    <CustomColorRow
      title={t('use_typed_color', { name: searchText })}
      subtitle={t(
        findColorByName(listedColors, searchText)
          ? 'change_swatch_hint'
          : 'use_typed_color_hint',
      )}
      onPress={onCreate}
    />
  );

  const renderColor = ({ item: color }) => (
    <ListRow
      role="radio"
      aria-checked={color.name === selectedName}
      title={color.name}
      leading={<ColorDot hex={color.hex} size={SWATCH_SIZE} />}
      trailing={
        color.name === selectedName ? (
          <Icon name="check" color={colors.primary} />
        ) : null
      }
      onPress={() => onSelect(color)}
      style={sheetListStyles.row}
    />
  );

  return (
    <FlatList
      // A new key starts the search results at the top.
      key={searchText ? 'search' : 'browse'}
      {...SHEET_LIST_PROPS}
      data={listedColors}
      keyExtractor={color => color.name}
      renderItem={renderColor}
      ListHeaderComponent={searchText ? null : browseHeader}
      ListFooterComponent={searchText ? searchFooter : null}
    />
  );
};

export default ColorList;
