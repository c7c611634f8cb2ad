import { useRef } from 'react';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';

/** A press ends this soon after the finger lifts; a later one is a screen reader's, with no finger. */
const LIFT_TO_PRESS_MS = 300;

/** Copies the text that it had when the finger came down, and shows a check mark once it has. */
export function CopyTarget({ name, text, copy, isCopied, ink, children, ...props }) {
  const touch = useRef(null);

  function onPressIn() {
    touch.current = { text, liftedAt: Infinity };
  }

  function onPressOut() {
    if (touch.current) touch.current.liftedAt = Date.now();
  }

  function onPress() {
    const isSameTouch = touch.current && Date.now() - touch.current.liftedAt < LIFT_TO_PRESS_MS;
    copy(name, isSameTouch ? touch.current.text : text);
    touch.current = null;
  }

  return (
    <Tappable
      label={`Copy ${name} ${text}`}
      ink={ink}
      onPressIn={onPressIn}
      onPressOut={onPressOut}
      onPress={onPress}
      {...props}
    >
      {children}
      <Icon name={isCopied ? 'checkmark' : 'copy-outline'} size={20} color={ink} />
    </Tappable>
  );
}
