import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../../../common/Button';
import FormTextField from '../../../../common/FormTextField';
import Notice from '../../../../common/Notice';
import ColorDot from '../../../../components/ColorDot';
import SwatchGrid from '../../../../components/SwatchGrid';
import { COMMON_POWDERS, RAL_CLASSIC_COLORS } from '../../../../domain/colors';

const ALL_SWATCHES = [...COMMON_POWDERS, ...RAL_CLASSIC_COLORS];

const CustomColorForm = ({ control }) => {
  const { t } = useTranslation('editor');
  const [isExpanded, setIsExpanded] = useState(false);
  const { field, fieldState } = useController({ control, name: 'swatch' });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('color_name')}
        hint={t('color_name_hint')}
        prefix={<ColorDot hex={field.value?.hex} size={24} />}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {fieldState.error && (
        <Notice tone="danger" message={fieldState.error.message} />
      )}
      <SwatchGrid
        label={t('swatch')}
        swatches={isExpanded ? ALL_SWATCHES : COMMON_POWDERS}
        selectedName={field.value?.name}
        onSelect={field.onChange}
      />
      {!isExpanded && (
        <Button
          variant="text"
          compact
          label={t('more_swatches')}
          trailingIcon="chevron-down"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
};

export default CustomColorForm;
