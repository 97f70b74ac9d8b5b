const DEFAULT_WHEEL = { qty: 4, diameterIn: 18 };

/**
 * The quote editor's flows, shared by Jest and Playwright. `getControls(actor)`
 * gives `press(name, role)`, `type(label, text)`, `pressInSheet(name, role)`
 * and `waitUntilSheetCloses()` for the first argument of each flow.
 */
const createEditorFlows = getControls => {
  const press = (actor, name, role = 'button') =>
    getControls(actor).press(name, role);

  /** Types each defined text into the field with that label. */
  const fillFields = async (actor, textsByLabel) => {
    for (const [label, text] of Object.entries(textsByLabel)) {
      if (text !== undefined) {
        await getControls(actor).type(label, text);
      }
    }
  };

  const turnOnSwitches = async (actor, valuesByLabel) => {
    for (const [label, isOn] of Object.entries(valuesByLabel)) {
      if (isOn) {
        await press(actor, label, 'switch');
      }
    }
  };

  /** Presses a control that closes the open sheet or dialog. */
  const closeSheetWith = async (actor, name, role = 'button') => {
    await getControls(actor).pressInSheet(name, role);
    await getControls(actor).waitUntilSheetCloses();
  };

  /** `rowLabel` is "Color", "Main color" or a section's, such as "Lip color". */
  const chooseColor = async (actor, rowLabel, colorName) => {
    await press(actor, new RegExp(`^${rowLabel}:`, 'i'));
    await closeSheetWith(actor, colorName, 'radio');
  };

  /** Gives a wheel a typed main color, drawn with the swatch `swatchName`. */
  const createColor = async (actor, colorName, swatchName) => {
    await press(actor, /^Main color:/);
    await fillFields(actor, { 'Search colors': colorName });
    await press(actor, `Use “${colorName}”`);
    await press(actor, swatchName, 'radio');
    await closeSheetWith(actor, 'Use this color');
  };

  const chooseDiameter = async (actor, diameterIn) => {
    await press(actor, /^Diameter:/);
    const sizes = Number.isInteger(diameterIn) ? 'Whole inches' : 'Half inches';
    await press(actor, sizes, 'radio');
    await closeSheetWith(actor, `${diameterIn}"`, 'radio');
  };

  const createCustomer = async (actor, { name, phone, email, taxExempt }) => {
    await press(actor, 'New customer');
    await fillFields(actor, { Name: name, Phone: phone, Email: email });
    await turnOnSwitches(actor, { 'Tax-exempt customer': taxExempt });
    await closeSheetWith(actor, 'Save customer');
  };

  /** Changes a new wheel line from its defaults. */
  const fillWheels = async (actor, wheel) => {
    const { qty, diameterIn } = { ...DEFAULT_WHEEL, ...wheel };
    const direction = qty > DEFAULT_WHEEL.qty ? 'Increase' : 'Decrease';
    for (let step = 0; step < Math.abs(qty - DEFAULT_WHEEL.qty); step += 1) {
      await press(actor, `${direction} Quantity`);
    }
    if (diameterIn !== DEFAULT_WHEEL.diameterIn) {
      await chooseDiameter(actor, diameterIn);
    }
    if (wheel.color) {
      await chooseColor(actor, 'Main color', wheel.color);
    }
    if (wheel.stageCount > 1) {
      await press(actor, /^Main color stages:/);
      await closeSheetWith(actor, `${wheel.stageCount} stages`, 'radio');
    }
    for (const [section, color] of Object.entries(wheel.sectionColors ?? {})) {
      await chooseColor(actor, `${section} color`, color);
    }
    await turnOnSwitches(actor, { 'Strip the old finish': wheel.stripping });
    await fillFields(actor, { Description: wheel.description });
  };

  const addWheels = async (actor, wheel = {}) => {
    await press(actor, 'Add wheels');
    await fillWheels(actor, wheel);
    await press(actor, 'Done');
  };

  const fillPart = async (actor, part) => {
    await fillFields(actor, {
      Description: part.description,
      Quantity: part.qty,
      Length: part.length,
      Width: part.width,
    });
    await turnOnSwitches(actor, {
      'Both sides': part.bothSides,
      'Blast prep': part.blast,
    });
    if (part.color) {
      await chooseColor(actor, 'Color', part.color);
    }
  };

  const addPart = async (actor, part) => {
    await press(actor, 'Add part');
    await fillPart(actor, part);
    await press(actor, 'Done');
  };

  const startFixedLine = async (actor, { description, price, qty, unit }) => {
    await press(actor, 'Price list');
    await closeSheetWith(actor, 'New fixed-price item');
    if (unit) {
      await press(actor, unit, 'radio');
    }
    await fillFields(actor, {
      Description: description,
      Price: price,
      Quantity: qty,
    });
  };

  const addFixedLine = async (actor, line) => {
    await startFixedLine(actor, line);
    await press(actor, 'Done');
  };

  const addPriceListItem = async (actor, description) => {
    await press(actor, 'Price list');
    await closeSheetWith(actor, description);
  };

  const fillAmountOrPercent = async (actor, { amount, percent }) => {
    const mode = percent === undefined ? 'Fixed amount' : 'Percentage';
    await press(actor, mode, 'radio');
    await fillFields(actor, { Amount: amount, Percent: percent });
  };

  const setAdjustment = async (
    actor,
    { direction = 'Discount', note, ...size },
  ) => {
    await press(actor, 'Discount or surcharge');
    await press(actor, direction, 'radio');
    await fillAmountOrPercent(actor, size);
    await fillFields(actor, { Reason: note });
    await closeSheetWith(actor, 'Done');
  };

  const setDeposit = async (actor, size) => {
    await press(actor, 'Deposit');
    await fillAmountOrPercent(actor, size);
    await closeSheetWith(actor, 'Done');
  };

  /** `option` is "Edit item", "Copy item" or "Remove item". */
  const chooseLineOption = async (actor, lineTitle, option) => {
    await press(actor, `Options for ${lineTitle}`);
    await closeSheetWith(actor, option);
  };

  return {
    press,
    fillFields,
    closeSheetWith,
    startQuote: actor => press(actor, 'New quote'),
    createCustomer,
    chooseColor,
    createColor,
    chooseLineOption,
    fillWheels,
    addWheels,
    fillPart,
    addPart,
    startFixedLine,
    addFixedLine,
    addPriceListItem,
    setAdjustment,
    setDeposit,
    openPreview: actor => press(actor, 'Preview'),
  };
};

module.exports = { createEditorFlows };
