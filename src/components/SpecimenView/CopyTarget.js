import { useRef } from 'react';
import { copy, useCopying } from '../../stores/copying';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { COPY_ICON_SIZE } from './styles';

/** A press follows its finger's lift within this time; a later one is a screen reader's, with no finger. */
const LIFT_TO_PRESS_MS = 300;

function CopyMark({ text, ink }) {
  const isCopied = useCopying(({ copiedText }) => copiedText === text);
  return <Icon name={isCopied ? 'checkmark' : 'copy-outline'} size={COPY_ICON_SIZE} color={ink} />;
}

/** Copies the text that it had when the finger came down, and shows a check mark once it has. */
export function CopyTarget({ name, text, ink, children, ...props }) {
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
      repeats
      label={`Copy ${name} ${text}`}
      ink={ink}
      onPressIn={onPressIn}
      onPressOut={onPressOut}
      onPress={onPress}
      {...props}
    >
      {children}
      <CopyMark text={text} ink={ink} />
    </Tappable>
  );
}
