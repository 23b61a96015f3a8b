import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

const GRAIN_PATH = 'M0 0C-5.5-5-5.5-13 0-20C5.5-13 5.5-5 0 0Z';
const GRAIN_ROW_OFFSETS = [-26, -39, -52, -65];

type Props = { color: string; transform: string };

/** An ear of wheat for use inside an `Svg`: 88 units tall, with the stem's foot at the origin. */
export function WheatEar({ color, transform }: Props): ReactElement {
  return (
    <G fill={color} transform={transform}>
      <Path d="M-1.2 0V-75H1.2V0Z" />
      <Path d={GRAIN_PATH} transform="translate(0 -70)" />
      {GRAIN_ROW_OFFSETS.map((offset) => (
        <G key={offset} transform={`translate(0 ${offset + 4})`}>
          <Path d={GRAIN_PATH} transform="rotate(-44)" />
          <Path d={GRAIN_PATH} transform="rotate(44)" />
        </G>
      ))}
    </G>
  );
}
