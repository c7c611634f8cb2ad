import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { newestFirst, useArchive } from '../../stores/archive';

/** The archive as of when the screen was last in front, so that a star elsewhere costs nothing here. */
function useArchiveWhileFocused() {
  const [archive, setArchive] = useState(useArchive.getState);
  useFocusEffect(
    useCallback(() => {
      setArchive(useArchive.getState());
      return useArchive.subscribe(setArchive);
    }, []),
  );
  return archive;
}

export function useArchiveScreen() {
  const { status, colors, palettes } = useArchiveWhileFocused();
  const hexes = useMemo(() => newestFirst(colors), [colors]);
  const [segment, setSegment] = useState('colors');
  /** The hexes in the order they were picked, or null outside select mode. */
  const [picked, setPicked] = useState(null);

  // A picked color can be unstarred on Generate in the meantime.
  const selection = useMemo(
    () => picked && picked.filter((hex) => colors.byHex.has(hex)),
    [picked, colors],
  );

  const toggle = useCallback(
    (hex) =>
      setPicked((before) =>
        before?.includes(hex) ? before.filter((other) => other !== hex) : [...(before ?? []), hex],
      ),
    [],
  );

  return {
    status,
    hexes,
    palettes,
    segment,
    setSegment,
    selection,
    toggle,
    startSelecting: () => setPicked([]),
    stopSelecting: () => setPicked(null),
  };
}
