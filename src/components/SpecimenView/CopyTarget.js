import { use, useRef } from 'react';
import { View } from 'react-native';
import { INKS } from '../../constants/tokens';
import { copy, useCopying } from '../../stores/copying';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Ink, ShownColor, ShownColorRef } from './shown';
import { COPY_ICON_SIZE, styles } from './styles';

/** A press follows its finger's lift within this time; a later one is a screen reader's, with no finger. */
const LIFT_TO_PRESS_MS = 300;

function CopyMark({ write }) {
  const { color } = use(ShownColor);
  const isCopied = useCopying(({ copiedText }) => !!copiedText && copiedText === write(color));
  return (
    <Icon
      name={isCopied ? 'checkmark' : 'copy-outline'}
      size={COPY_ICON_SIZE}
      color={INKS[use(Ink)]}
    />
  );
}

/**
 * Copies `write(color)` of the color that was shown when the finger came down, and shows a check
 * mark once it has. A screen reader reads its texts and then "Copy".
 */
export function CopyTarget({ name, write, children, ...props }) {
  const shown = use(ShownColorRef);
  const touch = useRef(null);

  function onPressIn() {
    touch.current = { color: shown.current, liftedAt: Infinity };
  }

  function onPressOut() {
    if (touch.current) touch.current.liftedAt = Date.now();
  }

  function onPress() {
    const isSameTouch = touch.current && Date.now() - touch.current.liftedAt < LIFT_TO_PRESS_MS;
    copy(name, write(isSameTouch ? touch.current.color : shown.current));
    touch.current = null;
  }

  return (
    <Tappable
      repeats
      pressedStyle={styles.pressed}
      onPressIn={onPressIn}
      onPressOut={onPressOut}
      onPress={onPress}
      {...props}
    >
      {children}
      <View role="img" aria-label="Copy">
        <CopyMark write={write} />
      </View>
    </Tappable>
  );
}
