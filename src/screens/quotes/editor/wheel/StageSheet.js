import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import BottomSheet from '../../../../common/BottomSheet';
import Icon from '../../../../common/Icon';
import ListRow from '../../../../common/ListRow';
import { STAGE_RANGE } from '../../../../domain/limits';
import { getSectionName } from '../../../../domain/lineItemText';
import {
  findSection,
  setSectionStage,
  setWheelStageCount,
} from '../../../../domain/wheelFinish';
import { colors } from '../../../../theme';
import { listIntegers } from '../../../../utils/listIntegers';
import { sheetListStyles } from '../shared/sheetList';

const STAGES = listIntegers(STAGE_RANGE);

/** Sets the stage of the section that `sheet.subject` names, or without one the wheel's stage count. */
const StageSheet = ({ sheet, line: { lineItem, updateLineItem } }) => {
  const { t } = useTranslation('editor');
  const sectionName = sheet.subject;
  const { title, labelKey, hintKey, selectedStage, setStage } = sectionName
    ? {
        title: t('stage_title', { section: getSectionName(sectionName) }),
        labelKey: 'stage_value',
        hintKey: 'stage_hint',
        selectedStage: findSection(lineItem, sectionName)?.stage,
        setStage: (wheel, stage) => setSectionStage(wheel, sectionName, stage),
      }
    : {
        title: t('stage_count_title'),
        labelKey: 'rules:stage_count',
        hintKey: 'stage_count_hint',
        selectedStage: lineItem.stageCount,
        setStage: setWheelStageCount,
      };

  const handleSelect = stage => {
    updateLineItem(wheel => setStage(wheel, stage));
    sheet.close();
  };

  return (
    <BottomSheet {...sheet.props} title={title} subtitle={t('stage_subtitle')}>
      <View role="radiogroup" aria-label={title}>
        {STAGES.map(stage => {
          const label = t(labelKey, { count: stage });
          const hint = t(`${hintKey}_${stage}`);
          const isSelected = stage === selectedStage;
          return (
            <ListRow
              key={stage}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              accessibilityHint={hint}
              title={label}
              subtitle={hint}
              trailing={
                <Icon
                  name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                  color={isSelected ? colors.primary : colors.iconMuted}
                />
              }
              onPress={() => handleSelect(stage)}
              style={sheetListStyles.row}
            />
          );
        })}
      </View>
    </BottomSheet>
  );
};

export default StageSheet;
