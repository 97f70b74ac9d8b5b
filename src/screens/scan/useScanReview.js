import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '../../context/DialogProvider';
import { getSectionName } from '../../domain/lineItemText';
import {
  applyScan,
  canAddPhoto,
  listScanChoices,
  listSelectedChoices,
  priceScanChoices,
} from '../../domain/wheelScan';
import { useSectionDetection } from '../../hooks/useSectionDetection';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';

/**
 * Scans `photo` and holds the user's selection for `line`, from useLineItemDraft. The quote changes
 * only in `confirmSections` and `confirmOneColor`, which then call `onSaved`.
 */
export const useScanReview = ({ line, photo, onSaved }) => {
  const { t } = useTranslation('scan');
  const dialog = useDialog();
  const { status, detections, retryDetection } = useSectionDetection(photo);
  const [overrides, setOverrides] = useState({});
  const { allowLeave } = useUnsavedChangesGuard(status !== 'scanning', {
    title: t('discard_title'),
    message: t('discard_message'),
    cancelLabel: t('discard_cancel'),
  });

  const wheel = line.lineItem;
  const { quote, rateSet, updateQuote } = line.draft;
  const { currency } = quote;
  const choices = listScanChoices(wheel, detections, overrides);
  const selectedChoices = listSelectedChoices(choices);

  const toggleSection = section => {
    const { isSelected } = choices.find(choice => choice.section === section);
    setOverrides({ ...overrides, [section]: !isSelected });
  };

  const saveScan = sections => {
    try {
      updateQuote(current => applyScan(current, { wheel, sections, photo }));
    } catch (error) {
      dialog.showError(error);
      return;
    }
    allowLeave();
    onSaved();
  };

  const formatSectionColor = ({ section, color }) =>
    t('section_color', {
      color,
      section: getSectionName(section).toLowerCase(),
    });

  const removalConfirmation = useMutation({
    mutationFn: coloredChoices =>
      dialog.confirm({
        title: t('one_color_title'),
        message: t('one_color_message', {
          colors: coloredChoices.map(formatSectionColor).join(', '),
        }),
        confirmLabel: t('one_color_confirm'),
        destructive: true,
      }),
  });

  const confirmOneColor = () => {
    const coloredChoices = choices.filter(({ color }) => color);
    if (coloredChoices.length === 0) {
      saveScan([]);
      return;
    }
    // If another phone removes the line meanwhile, this hook unmounts and `onSuccess` does not run.
    removalConfirmation.mutate(coloredChoices, {
      onSuccess: isConfirmed => isConfirmed && saveScan([]),
    });
  };

  return {
    status,
    choices,
    detectionCount: detections.length,
    selectedCount: selectedChoices.length,
    ...priceScanChoices(wheel, choices, { rateSet, currency }),
    currency,
    canSavePhoto: canAddPhoto(quote),
    retryDetection,
    toggleSection,
    confirmSections: () => saveScan(selectedChoices),
    confirmOneColor,
  };
};
