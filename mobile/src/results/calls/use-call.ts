import { COSTS, type CallSetup } from '@multitool/contract';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { usePreventRemove } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshAccount } from '../../account/account.ts';
import { useSpendGate } from '../../account/use-spend-gate.ts';
import { useApi } from '../../api/api.ts';
import { useConfig } from '../../api/config.ts';
import { useDevice } from '../../device/device.ts';
import { useJobTracker } from '../../jobs/tracker.ts';
import type { CallServices } from '../../live/call-state.ts';
import { createCall, type Call } from '../../live/call.ts';
import { useStorage } from '../../storage/storage.ts';
import { haptics } from '../../ui/haptics.ts';
import { usePermission } from '../permission.tsx';

function useCallServices(): CallServices {
  const { callAudio, reportError } = useDevice();
  const queries = useQueryClient();
  return {
    api: useApi(),
    storage: useStorage(),
    tracker: useJobTracker(),
    backendUrl: useConfig().backendUrl,
    callAudio,
    reportError,
    refreshAccount: () => refreshAccount(queries),
  };
}

/** A screen's latest call. Going back during one ends it, and stays to show what it cost. */
export function useCall() {
  const { i18n } = useTranslation();
  const services = useCallServices();
  const passGate = useSpendGate();
  const microphone = usePermission('microphone');
  const [call, setCall] = useState<Call | null>(null);
  const [ended, setEnded] = useState<Call | null>(null);
  const starting = useRef(false);
  const going = call === ended ? null : call;

  usePreventRemove(going !== null, () => going?.hangUp());

  // Begun here, so that no call can begin or go on without its screen.
  useEffect(() => {
    call?.begin(({ reason }) => {
      setEnded(call);
      haptics[reason === 'hung_up' ? 'success' : 'failure']();
    });
    return call?.hangUp;
  }, [call]);

  async function start(setup: CallSetup) {
    if (starting.current) return;
    starting.current = true;
    try {
      if (!(await passGate(COSTS.livePerMinute)) || !(await microphone.request())) return;
      const caller = { token: await services.api.token(), locale: i18n.language };
      haptics.send();
      setCall(createCall(services, { type: 'start', id: randomUUID(), setup, ...caller }));
    } finally {
      starting.current = false;
    }
  }

  return { going, ended, start, microphoneDenied: microphone.status === 'denied' };
}
