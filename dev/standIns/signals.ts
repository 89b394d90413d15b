export interface Channel<Message> {
  emit: (message: Message) => void;
  /** Returns the way to stop listening. */
  listen: (listener: (message: Message) => void) => () => void;
}

export function createChannel<Message>(): Channel<Message> {
  const listeners = new Set<(message: Message) => void>();
  return {
    emit: (message) => [...listeners].forEach((listener) => listener(message)),
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Keeps what nobody heard for the next listener, as a phone does with the link that launches an app. */
export function createLaunchChannel<Message>(): Channel<Message> {
  const channel = createChannel<Message>();
  const unheard: Message[] = [];
  let listening = 0;
  return {
    emit(message) {
      if (listening > 0) channel.emit(message);
      else unheard.push(message);
    },
    listen(listener) {
      const stop = channel.listen(listener);
      listening += 1;
      unheard.splice(0).forEach(channel.emit);
      return () => {
        listening -= 1;
        stop();
      };
    },
  };
}

/** A value that a test or the dev page can read, change and watch. */
export interface Cell<Value> {
  get: () => Value;
  set: (value: Value) => void;
  watch: Channel<Value>['listen'];
}

export function createCell<Value>(initial: Value): Cell<Value> {
  const changes = createChannel<Value>();
  let current = initial;
  return {
    get: () => current,
    set(value) {
      if (value === current) return;
      current = value;
      changes.emit(value);
    },
    watch: changes.listen,
  };
}
