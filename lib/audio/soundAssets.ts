import bounce from '@/assets/sounds/bounce.wav';
import cheer from '@/assets/sounds/cheer.wav';
import clap from '@/assets/sounds/clap.wav';
import club from '@/assets/sounds/club.wav';
import combo from '@/assets/sounds/combo.wav';
import countdown from '@/assets/sounds/countdown.wav';
import crash from '@/assets/sounds/crash.wav';
import dot from '@/assets/sounds/dot.wav';
import explosion from '@/assets/sounds/explosion.wav';
import finish from '@/assets/sounds/finish.wav';
import freeze from '@/assets/sounds/freeze.wav';
import go from '@/assets/sounds/go.wav';
import groan from '@/assets/sounds/groan.wav';
import hit from '@/assets/sounds/hit.wav';
import hole from '@/assets/sounds/hole.wav';
import jump from '@/assets/sounds/jump.wav';
import kick from '@/assets/sounds/kick.wav';
import levelUp from '@/assets/sounds/levelUp.wav';
import loseLife from '@/assets/sounds/loseLife.wav';
import milestone from '@/assets/sounds/milestone.wav';
import miss from '@/assets/sounds/miss.wav';
import net from '@/assets/sounds/net.wav';
import paddle from '@/assets/sounds/paddle.wav';
import perfect from '@/assets/sounds/perfect.wav';
import powerUp from '@/assets/sounds/powerUp.wav';
import racket from '@/assets/sounds/racket.wav';
import record from '@/assets/sounds/record.wav';
import rim from '@/assets/sounds/rim.wav';
import shaker from '@/assets/sounds/shaker.wav';
import skate from '@/assets/sounds/skate.wav';
import slice from '@/assets/sounds/slice.wav';
import splash from '@/assets/sounds/splash.wav';
import step from '@/assets/sounds/step.wav';
import stone from '@/assets/sounds/stone.wav';
import sweep from '@/assets/sounds/sweep.wav';
import swing from '@/assets/sounds/swing.wav';
import whistle from '@/assets/sounds/whistle.wav';
import type { SoundName } from '@/core/session/sounds';

export const SOUND_ASSETS: Record<SoundName, number> = {
  bounce,
  cheer,
  clap,
  club,
  combo,
  countdown,
  crash,
  dot,
  explosion,
  finish,
  freeze,
  go,
  groan,
  hit,
  hole,
  jump,
  kick,
  levelUp,
  loseLife,
  milestone,
  miss,
  net,
  paddle,
  perfect,
  powerUp,
  racket,
  record,
  rim,
  shaker,
  skate,
  slice,
  splash,
  step,
  stone,
  sweep,
  swing,
  whistle,
};
