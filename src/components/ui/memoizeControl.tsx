import { type FunctionComponent, memo, useLayoutEffect, useState } from 'react';

type Props = Record<string, unknown>;
type Handler = (...parameters: unknown[]) => unknown;

/** Replaces each `on…` prop with a function of fixed identity that calls the latest one. */
function createHandlerCache() {
  const handlers = new Map<string, Handler>();
  let latestProps: Props = {};

  function getHandler(name: string): Handler {
    const handler: Handler =
      handlers.get(name) ?? ((...parameters) => (latestProps[name] as Handler)(...parameters));
    handlers.set(name, handler);
    return handler;
  }

  return {
    setLatestProps: (props: Props) => void (latestProps = props),
    replaceHandlers: (props: Props): Props =>
      Object.fromEntries(
        Object.entries(props).map(([name, value]) => [
          name,
          /^on[A-Z]/.test(name) && typeof value === 'function' ? getHandler(name) : value,
        ]),
      ),
  };
}

/**
 * `memo` that ignores the identity of event handlers. A form renders on every key press; with this,
 * its controls take inline handlers and still render only when what they show has changed.
 */
export function memoizeControl<Control extends FunctionComponent<never>>(
  control: Control,
): Control {
  const MemoizedControl = memo(control as unknown as FunctionComponent<Props>);

  function HandlerBoundary(props: Props) {
    const [cache] = useState(createHandlerCache);
    useLayoutEffect(() => cache.setLatestProps(props));
    return <MemoizedControl {...cache.replaceHandlers(props)} />;
  }

  return HandlerBoundary as unknown as Control;
}
