import { joiResolver } from '@hookform/resolvers/joi';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import BottomSheet from '../../../../common/BottomSheet';
import Button from '../../../../common/Button';
import QueryState from '../../../../common/QueryState';
import SearchField from '../../../../common/SearchField';
import { useAccountServices } from '../../../../context/AccountProvider';
import { colorSchema } from '../../../../domain/validation/colorSchema';
import { useRecentColors } from '../../../../hooks/useRecentColors';
import { sheetListStyles } from '../shared/sheetList';
import ColorList from './ColorList';
import CustomColorForm from './CustomColorForm';

/** Calls `onSelect({name, hex})`. It offers to remove the color when `onRemove` is given. */
const ColorPickerSheet = ({
  sheet,
  title,
  subtitle,
  selectedName,
  onSelect,
  onRemove,
}) => {
  const { t } = useTranslation('editor');
  const { colorService } = useAccountServices();
  const savedColorsQuery = useRecentColors();
  // A failed write loses only the shortcut; the draft reports its own save.
  const saveRecentColor = useMutation({
    mutationFn: color => colorService.saveRecentColor(color),
  });
  const [searchText, setSearchText] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const { control, getValues, handleSubmit, reset } = useForm({
    resolver: joiResolver(colorSchema),
  });

  const handleSelect = color => {
    onSelect(color);
    // Saved after the sheet has closed, or the swatches would reorder while it is visible.
    sheet.closeThen(() => saveRecentColor.mutate(color));
  };

  const handleRemove = () => {
    onRemove();
    sheet.close();
  };

  const handleCreate = () => {
    reset({ name: searchText.trim(), swatch: null });
    setIsCreating(true);
  };

  // The typed name returns to the search field, so going back loses nothing.
  const handleCancelCreate = () => {
    setSearchText(getValues('name'));
    setIsCreating(false);
  };

  if (isCreating) {
    return (
      <BottomSheet
        {...sheet.props}
        onClose={handleCancelCreate}
        title={t('own_color')}
        subtitle={t('use_typed_color_hint')}
        fullHeight
        footer={
          <Button
            label={t('use_color')}
            onPress={handleSubmit(({ name, swatch }) =>
              handleSelect({ name, hex: swatch.hex }),
            )}
          />
        }
      >
        <CustomColorForm control={control} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      {...sheet.props}
      title={title}
      subtitle={subtitle}
      fullHeight
      scrollable={false}
      footer={
        onRemove &&
        searchText === '' && (
          <Button
            variant="neutral"
            compact
            label={t('remove_color')}
            onPress={handleRemove}
          />
        )
      }
    >
      <SearchField
        label={t('search_colors')}
        placeholder={t('search_colors_placeholder')}
        value={searchText}
        onChangeText={setSearchText}
        autoCapitalize="words"
        style={sheetListStyles.search}
      />
      <QueryState query={savedColorsQuery}>
        {savedColors => (
          <ColorList
            savedColors={savedColors}
            searchText={searchText.trim()}
            selectedName={selectedName}
            onSelect={handleSelect}
            onCreate={handleCreate}
          />
        )}
      </QueryState>
    </BottomSheet>
  );
};

export default ColorPickerSheet;
