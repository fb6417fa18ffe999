import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import type { BiometricKind } from '../types/keyAdapters';
import { useRuntime } from './useRuntime';

function getBiometricLabel(kinds: BiometricKind[]): string {
  const isAndroid = Platform.OS === 'android';
  const labels = isAndroid
    ? { face: 'face unlock', fingerprint: 'fingerprint' }
    : { face: 'Face ID', fingerprint: 'Touch ID' };
  return kinds.map((kind) => labels[kind]).join(' or ') || (isAndroid ? 'screen lock' : 'passcode');
}

/** The device's name for its unlock method, for the middle of a sentence. */
export function useBiometricLabel(): string {
  const { biometrics } = useRuntime().adapters;
  const [kinds, setKinds] = useState<BiometricKind[]>([]);
  useEffect(() => {
    // On failure the label names the passcode, which every prompt also accepts.
    biometrics.getKinds().then(setKinds, () => {});
  }, [biometrics]);
  return getBiometricLabel(kinds);
}
