import type { ReactElement } from 'react';
import { FlexWidget, type HexColor, SvgWidget, TextWidget } from 'react-native-android-widget';

import { lightPalette, radii, spacing } from '../../shared/design';
import type { InstructionNotice } from '../../shared/ports';

const BACKGROUND_COLOR = lightPalette.guidanceBanner as HexColor;
const TEXT_COLOR = lightPalette.onHeader as HexColor;
const SYMBOL_SIZE = 48;

/** Strokes in a 24 by 24 box. The app's icon font is not available to a widget. */
const SYMBOL_PATHS: Record<InstructionNotice['symbol'], string> = {
  start: 'M12 3l7 17-7-4-7 4z',
  left: 'M18 21v-8a4 4 0 0 0-4-4H5m5-5L5 9l5 5',
  right: 'M6 21v-8a4 4 0 0 1 4-4h9m-5-5l5 5-5 5',
  slight_left: 'M16 21v-7L7 5m0 7V5h7',
  slight_right: 'M8 21v-7l9-9m0 7V5h-7',
  straight: 'M12 21V4m-6 6l6-6 6 6',
  u_turn: 'M19 21V9a5 5 0 0 0-10 0v9m-5-5l5 5 5-5',
  arrive: 'M6 21V4h13l-3 4.5 3 4.5H6',
  warning: 'M12 3l10 18H2zm0 7v4m0 3.5v.1',
  paused: 'M8 5v14m8-14v14',
};

const IDLE_NOTICE: InstructionNotice = {
  symbol: 'start',
  distanceText: 'Fernmile',
  instructionText: 'Start a route to see your next turn here',
  remainingText: '',
  isAnnouncement: false,
};

function createSymbolSvg(symbol: InstructionNotice['symbol']): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">
    <path d="${SYMBOL_PATHS[symbol]}" fill="none" stroke="${TEXT_COLOR}" stroke-width="2.4"
      stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
}

/** The library calls this function outside React, so it cannot use hooks. */
export function NextTurnWidget({ notice }: { notice: InstructionNotice | null }): ReactElement {
  const { symbol, distanceText, instructionText, remainingText } = notice ?? IDLE_NOTICE;
  const rows = [
    { text: distanceText, fontSize: 24, fontWeight: '700' },
    { text: instructionText, fontSize: 16, fontWeight: '500' },
    { text: remainingText, fontSize: 13, fontWeight: '400' },
  ] as const;
  const visibleRows = rows.filter(({ text }) => text !== '');

  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={visibleRows.map(({ text }) => text).join(', ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: spacing.lg,
        borderRadius: radii.sheet,
        backgroundColor: BACKGROUND_COLOR,
      }}
    >
      <SvgWidget
        svg={createSymbolSvg(symbol)}
        style={{ width: SYMBOL_SIZE, height: SYMBOL_SIZE, marginRight: spacing.md }}
      />
      <FlexWidget style={{ flex: 1 }}>
        {visibleRows.map(({ text, ...font }) => (
          <TextWidget
            key={font.fontSize}
            text={text}
            maxLines={2}
            truncate="END"
            style={{ ...font, color: TEXT_COLOR }}
          />
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}
