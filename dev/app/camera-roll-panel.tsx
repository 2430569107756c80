import type { PhotoAccess } from '@/api/repositories/interfaces';
import { useStore } from '@/lib/hooks/use-store';
import { useState, type CSSProperties } from 'react';

import type { AddedPhoto, BrowserCameraRoll } from './browser-camera-roll';

const ACCESS_STATES: PhotoAccess[] = ['undetermined', 'granted', 'limited', 'denied', 'unavailable'];
const SAMPLE_COUNTS = [0, 600, 5000, 50_000];

const BASE_STYLE: CSSProperties = {
  position: 'fixed',
  zIndex: 10,
  font: '14px system-ui',
  color: '#111827',
  background: '#fef3c7',
};
const TOGGLE_STYLE: CSSProperties = {
  ...BASE_STYLE,
  top: 0,
  left: '50%',
  translate: '-50%',
  padding: '0 8px',
  fontSize: 10,
  borderRadius: '0 0 6px 6px',
};
const PANEL_STYLE: CSSProperties = {
  ...BASE_STYLE,
  inset: 0,
  display: 'grid',
  gap: 16,
  alignContent: 'start',
  padding: 16,
  overflow: 'auto',
};
const CONTROL_STYLE: CSSProperties = {
  padding: 8,
  border: '1px solid',
  borderRadius: 6,
  background: 'white',
};

function Select<Value extends string | number>(props: {
  label: string;
  value: Value;
  options: Value[];
  onChange(value: Value): void;
}) {
  const { label, value, options, onChange } = props;
  return (
    <label>
      {label}{' '}
      <select
        aria-label={label}
        style={CONTROL_STYLE}
        value={value}
        onChange={({ target }) => onChange(options[target.selectedIndex] ?? value)}
      >
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

/** react-native-web derives `AppState` from the page's visibility. */
function simulateReturnFromBackground(): void {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
  Reflect.deleteProperty(document, 'visibilityState');
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Stands in for the phone's photo library and its permission settings. */
export function CameraRollPanel({ roll }: { roll: BrowserCameraRoll }) {
  const isOpen = useStore(roll.isPanelOpen);
  const { access, promptAnswer, sampleCount, addedPhotos } = useStore(roll.state);
  const [errorMessage, setErrorMessage] = useState('');

  function closePanel(): void {
    roll.isPanelOpen.setState(false);
    simulateReturnFromBackground();
  }

  function addFiles(files: FileList | null): void {
    setErrorMessage('');
    roll
      .addFiles([...(files ?? [])])
      .catch((error: unknown) => setErrorMessage(`No files were added: ${String(error)}`));
  }

  function toggleSelection(toggled: AddedPhoto): void {
    void roll.updateState({
      addedPhotos: addedPhotos.map((photo) =>
        photo === toggled ? { ...photo, isSelected: !photo.isSelected } : photo,
      ),
    });
  }

  if (!isOpen) {
    return (
      <button id="camera-roll-toggle" style={TOGGLE_STYLE} onClick={() => roll.isPanelOpen.setState(true)}>
        Dev camera roll
      </button>
    );
  }
  return (
    <div role="dialog" aria-label="Dev camera roll" style={PANEL_STYLE}>
      <b>Dev camera roll</b>
      <Select
        label="Photo access"
        value={access}
        options={ACCESS_STATES}
        onChange={(value) => roll.updateState({ access: value })}
      />
      <Select
        label="Answer to the permission prompt"
        value={promptAnswer}
        options={ACCESS_STATES.slice(1)}
        onChange={(value) => roll.updateState({ promptAnswer: value })}
      />
      <Select
        label="Sample photos"
        value={sampleCount}
        options={SAMPLE_COUNTS}
        onChange={(value) => roll.updateState({ sampleCount: value })}
      />
      <label>
        Add JPEGs{' '}
        <input type="file" accept="image/jpeg" multiple onChange={({ target }) => addFiles(target.files)} />
      </label>
      {errorMessage}
      {addedPhotos.length > 0 && <i>Ticked photos are accessible under limited access.</i>}
      {addedPhotos.map((photo) => (
        <label key={photo.id}>
          <input type="checkbox" checked={photo.isSelected} onChange={() => toggleSelection(photo)} />{' '}
          {photo.file.name}, {new Date(photo.takenAt).toISOString()}, {photo.location ? 'with GPS' : 'no GPS'}
        </label>
      ))}
      <button style={CONTROL_STYLE} onClick={() => roll.updateState({ addedPhotos: [] })}>
        Remove added photos
      </button>
      <button style={CONTROL_STYLE} onClick={closePanel}>
        Back to the app
      </button>
    </div>
  );
}
