import { useEffect } from 'react';
import { Text } from 'react-native';
import { THEME, TYPE } from '../constants/tokens';
import { speak } from '../services/speech';

const STYLE = { ...TYPE.note, color: THEME.accentText };

/** An error in its place on the screen, spoken when it appears. */
export function ProblemText({ children: message, style }) {
  useEffect(() => {
    speak(message);
  }, [message]);
  return (
    <Text role="alert" style={[STYLE, style]}>
      {message}
    </Text>
  );
}
