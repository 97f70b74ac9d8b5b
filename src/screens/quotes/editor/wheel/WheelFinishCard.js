import { useTranslation } from 'react-i18next';

import Chip from '../../../../common/Chip';
import ListCard from '../../../../common/ListCard';
import { getSectionName, joinDetails } from '../../../../domain/lineItemText';
import { findSection, WHEEL_SECTIONS } from '../../../../domain/wheelFinish';
import ColorRow from '../color/ColorRow';

const StageChip = ({ label, value, onPress }) => {
  const { t } = useTranslation();

  return (
    <Chip
      aria-label={t('labeled_value', { label, value })}
      label={value}
      trailingIcon="chevron-down"
      onPress={onPress}
    />
  );
};

const MainColorRow = ({ wheel, onOpenColor, onOpenStage }) => {
  const { t } = useTranslation('editor');
  const hasFinish = wheel.color !== null || wheel.stageCount > 1;

  return (
    <ColorRow
      title={t('main_color')}
      colorText={wheel.color ?? t('main_color_empty')}
      hex={wheel.colorHex}
      actionLabel={!hasFinish && t('choose')}
      onPress={onOpenColor}
    >
      {hasFinish && (
        <StageChip
          label={t('stage_count_title')}
          value={t('rules:stage_count', { count: wheel.stageCount })}
          onPress={onOpenStage}
        />
      )}
    </ColorRow>
  );
};

const SectionRow = ({ wheel, sectionName, onOpenColor, onOpenStage }) => {
  const { t } = useTranslation('editor');
  const section = findSection(wheel, sectionName);
  const title = getSectionName(sectionName);
  const colorText = section
    ? joinDetails([
        section.color ?? t('section_undecided'),
        section.detected && t('section_detected'),
      ])
    : t('section_empty');

  return (
    <ColorRow
      title={title}
      label={t('section_color', { section: title })}
      colorText={colorText}
      hex={section?.colorHex}
      actionLabel={!section && t('add')}
      onPress={() => onOpenColor(sectionName)}
    >
      {section && (
        <StageChip
          label={t('stage_title', { section: title })}
          value={t('stage_value', { count: section.stage })}
          onPress={() => onOpenStage(sectionName)}
        />
      )}
    </ColorRow>
  );
};

/** `onOpenColor` and `onOpenStage` receive a section name, or nothing for the whole wheel. */
const WheelFinishCard = props => (
  <ListCard>
    <MainColorRow {...props} />
    {WHEEL_SECTIONS.map(sectionName => (
      <SectionRow key={sectionName} sectionName={sectionName} {...props} />
    ))}
  </ListCard>
);

export default WheelFinishCard;
