import { type ReactNode, useEffect, useReducer, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import type { RecordingSpeechOutput } from './recordingOutputs';
import type { ScriptedNetworkMonitor } from './scriptedSystem';
import type { SimulatedLocationSource } from './SimulatedLocationSource';

const SPEEDS_KMH = [0, 4, 15, 60];
const OFFSETS_M = [0, 20, 50, 100];
const REFRESH_INTERVAL_MS = 250;

interface OptionRowProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

function OptionRow<Value extends string | number>({
  label,
  values,
  selectedValue,
  onSelect,
}: OptionRowProps<Value>): ReactNode {
  return (
    <View>
      <Text style={styles.text}>{label}</Text>
      <View style={styles.options}>
        {values.map((value) => (
          <Pressable
            key={value}
            role="radio"
            aria-label={`${label}: ${value}`}
            aria-checked={value === selectedValue}
            onPress={() => onSelect(value)}
            style={[styles.option, value === selectedValue && styles.selectedOption]}
          >
            <Text style={styles.text}>{value}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

interface SimulationPanelProps {
  locationSource: SimulatedLocationSource;
  networkMonitor?: ScriptedNetworkMonitor;
  speechOutput?: RecordingSpeechOutput;
}

function SimulationControls({
  locationSource,
  networkMonitor,
  speechOutput,
}: SimulationPanelProps): ReactNode {
  // The fakes are plain objects, so the open panel polls them.
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(renderAgain, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <View style={styles.controls}>
      <OptionRow
        label="Speed, km/h"
        values={SPEEDS_KMH}
        selectedValue={locationSource.speedKmh}
        onSelect={(speedKmh) => (locationSource.speedKmh = speedKmh)}
      />
      <OptionRow
        label="Offset from the line, m"
        values={OFFSETS_M}
        selectedValue={locationSource.offsetM}
        onSelect={(offsetM) => (locationSource.offsetM = offsetM)}
      />
      {networkMonitor && (
        <OptionRow
          label="Network"
          values={['on', 'off']}
          selectedValue={networkMonitor.isConnected ? 'on' : 'off'}
          onSelect={(state) => networkMonitor.setConnected(state === 'on')}
        />
      )}
      {speechOutput && (
        <Text style={styles.text}>
          Last spoken: {speechOutput.utterances.at(-1)?.text ?? 'nothing'}
        </Text>
      )}
    </View>
  );
}

/** A drawer at the left edge, above the app, that controls the simulated device. */
export function SimulationPanel(props: SimulationPanelProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.drawer}>
      {isOpen && <SimulationControls {...props} />}
      <Pressable
        role="button"
        aria-label="Simulation controls"
        aria-expanded={isOpen}
        hitSlop={12}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.handle}
      >
        <Text style={styles.handleText}>{isOpen ? '‹' : 'S\nI\nM'}</Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  drawer: {
    position: 'absolute',
    top: '30%',
    left: 0,
    flexDirection: 'row',
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  controls: {
    width: 230,
    gap: 10,
    padding: 12,
    borderBottomRightRadius: 12,
    backgroundColor: '#263238',
  },
  handle: {
    width: 20,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: '#263238',
  },
  handleText: { color: '#FFFFFF', fontSize: 11, fontWeight: '700', textAlign: 'center' },
  text: { color: '#FFFFFF', fontSize: 14 },
  options: { flexDirection: 'row', gap: 4, marginTop: 4 },
  option: {
    flex: 1,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    backgroundColor: '#455A64',
  },
  selectedOption: { backgroundColor: '#1565C0' },
});
