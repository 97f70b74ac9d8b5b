/** Renders the component in `components` that `sheet`, from useActiveSheet, names. */
const ActiveSheet = ({ components, sheet, ...sheetProps }) => {
  const Sheet = components[sheet.name];

  return Sheet ? <Sheet key={sheet.key} sheet={sheet} {...sheetProps} /> : null;
};

export default ActiveSheet;
