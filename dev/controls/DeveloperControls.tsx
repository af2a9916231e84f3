import { clear, setMany } from 'idb-keyval';
import { useState, type ReactNode } from 'react';
import { createSampleRecords } from '../samples/sampleRecords';
import { toStorageEntries } from '../samples/toStorageEntries';
import { readWidgetSnapshot } from '../standIns/widgets';
import { getSwitch, setSwitch, SWITCHES, type SwitchName } from './switches';
import { WidgetGallery } from './WidgetGallery';

async function resetPreview(): Promise<void> {
  await clear();
  localStorage.clear();
  location.reload();
}

/** The /dev page of the preview: faults, sample data and widgets. It is not a screen of the app. */
export function DeveloperControls(): ReactNode {
  const [status, setStatus] = useState('');
  const loadSamples = (): Promise<void> => setMany(Object.entries(toStorageEntries(createSampleRecords())));
  const widgetSnapshot = readWidgetSnapshot();
  return (
    <main
      style={{
        flex: 1,
        overflowY: 'auto',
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
      <button onClick={() => void resetPreview()}>Erase storage, purchases and switches</button>
      <p role="status">{status}</p>
      <a href="/" style={{ color: '#FFC933' }}>
        Open the app
      </a>
      <h2>Widgets</h2>
      {widgetSnapshot ? <WidgetGallery snapshot={widgetSnapshot} /> : <p>Open the app once to fill the widgets.</p>}
    </main>
  );
}
