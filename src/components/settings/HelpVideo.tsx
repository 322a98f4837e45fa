import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { radius } from '@/theme/metrics';

import { Banner } from '../ui/Banner';

/** Plays as soon as it is shown. */
export function HelpVideo({ source }: { source: number }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const player = useVideoPlayer(source, (newPlayer) => {
    // The video is silent, so it has no reason to pause the user's music.
    newPlayer.audioMixingMode = 'mixWithOthers';
  });
  useEffect(() => player.play(), [player]);
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  if (status === 'error') return <Banner type="error" message={t('help.videoFailed')} />;
  return (
    <View
      role="group"
      aria-label={t('help.videoLabel')}
      style={[styles.frame, { borderColor: colors.border }]}
    >
      <VideoView player={player} nativeControls surfaceType="textureView" style={styles.video} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    width: 288,
    aspectRatio: 9 / 16,
    borderWidth: 1,
    borderRadius: radius.surface,
    overflow: 'hidden',
  },
  video: { width: '100%', height: '100%' },
});
