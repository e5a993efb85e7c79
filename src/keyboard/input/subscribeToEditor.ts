import {
  TEXT_EVENT_LENGTH,
  type InputMethod,
  type InputMethodEvent,
} from '../../platform/inputMethod';

/** Subscribes, and replays the events of a field that got focus before the bundle loaded. */
export function subscribeToEditor(
  inputMethod: InputMethod,
  listener: (event: InputMethodEvent) => void,
): () => void {
  let isReplayStale = false;
  const unsubscribe = inputMethod.subscribe(event => {
    isReplayStale ||= event.type !== 'textChanged';
    listener(event);
  });

  async function replayEvents(): Promise<void> {
    const editor = await inputMethod.getEditorState();
    if (editor !== null && !isReplayStale) {
      const { sessionId } = editor;
      listener({ type: 'started', editor });
      const snapshot = await inputMethod.readText(sessionId, TEXT_EVENT_LENGTH);
      listener({ type: 'textChanged', sessionId, snapshot });
    }
  }
  void replayEvents();

  return () => {
    isReplayStale = true;
    unsubscribe();
  };
}
