import { clear, setMany } from 'idb-keyval';
import { useState, type ReactNode } from 'react';
import { createSampleRecords } from '../samples/sampleRecords';
import { toStorageEntries } from '../samples/toStorageEntries';
import { getSwitch, setSwitch, SWITCHES, type SwitchName } from './switches';

/** The /dev page of the preview: faults and sample data. It is not a screen of the app. */
export function DeveloperControls(): ReactNode {
  const [status, setStatus] = useState('');
  const loadSamples = (): Promise<void> => setMany(Object.entries(toStorageEntries(createSampleRecords())));
  return (
    <main
      style={{
        padding: 24,
        display: 'grid',
        gap: 16,
        alignContent: 'start',
        color: '#F3F1EC',
        fontFamily: 'Barlow-Regular',
      }}
    >
      <h1>Developer controls</h1>
      {(Object.keys(SWITCHES) as SwitchName[]).map(name => (
        <label key={name}>
          {SWITCHES[name].label}{' '}
          <select defaultValue={getSwitch(name)} onChange={event => setSwitch(name, event.target.value)}>
            {SWITCHES[name].options.map(option => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      <button onClick={() => void loadSamples().then(() => setStatus('Sample jobs loaded.'))}>Load sample jobs</button>
      <button onClick={() => void clear().then(() => setStatus('Storage erased.'))}>Erase the preview’s storage</button>
      <p role="status">{status}</p>
      <a href="/" style={{ color: '#FFC933' }}>
        Open the app
      </a>
    </main>
  );
}
