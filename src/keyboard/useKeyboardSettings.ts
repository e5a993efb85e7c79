import { useEffect, useState } from 'react';
import { useDeviceSetting } from '../hooks/useDeviceSettings';
import { useSession } from '../hooks/useSession';
import { useTemplateWords } from '../hooks/useTemplateWords';
import { AutocorrectSession } from './autocorrect/AutocorrectSession';
import type { Dictionary } from './autocorrect/Dictionary';
import { loadDictionary } from './autocorrect/loadDictionary';
import type { KeyboardController } from './input/KeyboardController';

/** Returns null until the dictionary is loaded, and for a null `language`. */
function useDictionary(language: string | null): Dictionary | null {
  const [dictionary, setDictionary] = useState<Dictionary | null>(null);
  useEffect(() => {
    if (language === null) {
      return undefined;
    }
    let isCurrent = true;
    loadDictionary(language).then(
      result => isCurrent && setDictionary(result),
      // The keys work without suggestions.
      () => {},
    );
    return () => {
      isCurrent = false;
      setDictionary(null);
    };
  }, [language]);
  return dictionary;
}

/** Passes the session and the user's settings from the store to `keyboard`. */
export function useKeyboardSettings(keyboard: KeyboardController): void {
  const { status, account } = useSession();
  const userId = account?.userId ?? null;
  useEffect(() => {
    keyboard.setSession(status, userId);
  }, [keyboard, status, userId]);

  const language = useDeviceSetting('keyboardLanguage');
  useEffect(() => {
    keyboard.typing.setLanguage(language);
  }, [keyboard, language]);

  const isAutocorrectEnabled = useDeviceSetting('isAutocorrectEnabled');
  const dictionary = useDictionary(
    isAutocorrectEnabled && status === 'signedIn' ? language : null,
  );
  const templateWords = useTemplateWords(dictionary !== null);
  useEffect(() => {
    keyboard.setAutocorrect(
      () => dictionary && new AutocorrectSession(dictionary, templateWords),
    );
  }, [keyboard, dictionary, templateWords]);
}
