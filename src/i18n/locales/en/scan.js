export default {
  title: 'Scan wheel',
  camera_hint: 'Fit the wheel in the circle',
  photo_label: 'Your photo of the wheel',
  retake: 'Retake',
  scan_again: 'Try again',

  scanning_title: 'Looking for sections…',
  scanning_message: 'This works without a connection.',
  found_title_one: '1 section found',
  found_title_other: '{{count}} sections found',
  found_message: 'Which ones get their own color?',
  empty_title: 'No sections found —\nadd them manually',
  empty_message: 'Or retake it facing the wheel.',
  failed_title: 'The scan didn’t finish',
  failed_message: 'Try again, or pick the sections.',
  photo_limit:
    'This quote already has {{max}} photos, so this one won’t be saved.',

  confidence: '{{percent}} sure',
  not_found: 'Not found',
  added_price: '+{{price}}',
  per_wheel: 'per wheel',
  unit_price_label: 'Price per wheel: {{price}}',

  scanning: 'Scanning',
  choose_section: 'Pick a section',
  use_sections_one: 'Use 1 section',
  use_sections_other: 'Use {{count}} sections',
  one_color: 'One color all over',
  one_color_title: 'Remove the section colors?',
  one_color_message: 'You chose {{colors}}.',
  section_color: '{{color}} on the {{section}}',
  one_color_confirm: 'Remove colors',

  discard_title: 'Discard this scan?',
  discard_message: 'The photo and sections aren’t on the quote yet.',
  discard_cancel: 'Keep scan',
};
