import {
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { APPEARANCE_OPTIONS } from '../../src/constants/options';
import { useDeviceSettings } from '../../src/hooks/useDeviceSettings';
import type { Appearance } from '../../src/theme/themes';
import { DevApi, type AiMode } from '../devApi';
import type { FakeServices } from '../fakes/createFakeServices';

interface Props {
  services: FakeServices;
}

export function SimulationPanel({ services }: Props): ReactNode {
  const { apiBaseUrl, networkStatus, microphonePermission } = services;
  const devApi = useMemo(() => new DevApi(apiBaseUrl), [apiBaseUrl]);
  const { settings, updateSettings } = useDeviceSettings();
  const [aiMode, setAiMode] = useState<AiMode | null>(null);
  const isOnline = useSyncExternalStore(
    listener => networkStatus.subscribe(listener),
    () => networkStatus.value,
  );

  useEffect(() => {
    void devApi.getAiMode().then(setAiMode);
  }, [devApi]);

  async function changeAiMode(mode: AiMode): Promise<void> {
    await devApi.setAiMode(mode);
    setAiMode(mode);
  }

  return (
    <section aria-label="Simulation">
      <h2>Simulate</h2>
      <label>
        Appearance
        <select
          value={settings.appearance}
          onChange={event =>
            updateSettings({ appearance: event.target.value as Appearance })
          }
        >
          {APPEARANCE_OPTIONS.map(({ value, label }) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <label>
        Airplane mode
        <input
          type="checkbox"
          checked={!isOnline}
          onChange={event => networkStatus.setValue(!event.target.checked)}
        />
      </label>
      <label>
        Deny the microphone
        <input
          type="checkbox"
          onChange={event => {
            microphonePermission.willGrant = !event.target.checked;
            microphonePermission.isGranted = !event.target.checked;
          }}
        />
      </label>
      {aiMode !== null && (
        <>
          <label>
            AI provider
            <select
              value={aiMode}
              onChange={event => changeAiMode(event.target.value as AiMode)}
            >
              <option value="normal">Answers</option>
              <option value="slow">Times out</option>
              <option value="refusal">Refuses</option>
            </select>
          </label>
          <p>Drafts and transcripts are canned. No model is called.</p>
        </>
      )}
    </section>
  );
}
