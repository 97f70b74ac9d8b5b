import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import Row from '../../common/Row';
import { LINE_ICON_PATHS, LINE_ICON_SIZE } from '../../domain/lineIcons';
import { colors, spacing } from '../../theme';
import ColorDot from '../ColorDot';
import WheelDiagram from '../WheelDiagram';
import DocumentText from './DocumentText';

const WHEEL_SIZE = 62;

const LineIcon = ({ kind, color }) => (
  <Svg aria-hidden width={LINE_ICON_SIZE} height={LINE_ICON_SIZE}>
    <Rect
      width={LINE_ICON_SIZE}
      height={LINE_ICON_SIZE}
      rx={12}
      fill={color}
      fillOpacity={0.11}
    />
    <Path
      d={LINE_ICON_PATHS[kind]}
      fill="none"
      stroke={color}
      strokeWidth={1.7}
      strokeLinejoin="round"
    />
  </Svg>
);

const DocumentLine = ({
  line: { drawing, title, amount, finishRows, details },
  accentColor,
}) => (
  <Row align="flex-start" gap={spacing.md} style={styles.line}>
    <View style={styles.drawing}>
      {drawing.kind === 'wheel' ? (
        <WheelDiagram wheel={drawing} size={WHEEL_SIZE} />
      ) : (
        <LineIcon kind={drawing.kind} color={accentColor} />
      )}
    </View>
    <View style={styles.fill}>
      <Row align="flex-start">
        <DocumentText variant="strong" style={styles.fill}>
          {title}
        </DocumentText>
        <DocumentText variant="strong" style={styles.amount}>
          {amount}
        </DocumentText>
      </Row>
      {finishRows.map(({ colorHex, text }) => (
        <Row key={text} align="flex-start" gap={spacing.xs}>
          <ColorDot hex={colorHex} size={8} style={styles.dot} />
          <DocumentText style={styles.fill}>{text}</DocumentText>
        </Row>
      ))}
      {details.map(text => (
        <DocumentText key={text}>{text}</DocumentText>
      ))}
    </View>
  </Row>
);

const styles = StyleSheet.create({
  line: {
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  drawing: { width: WHEEL_SIZE, alignItems: 'center' },
  fill: { flex: 1 },
  amount: { fontVariant: ['tabular-nums'] },
  dot: { marginTop: spacing.xs },
});

export default DocumentLine;
