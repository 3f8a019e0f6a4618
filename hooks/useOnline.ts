import { useEffect, useState } from 'react';
import { onConnectionChange } from '@/device/network';

export function useOnline() {
  const [isOnline, setOnline] = useState(true);
  useEffect(() => onConnectionChange(setOnline), []);
  return isOnline;
}
