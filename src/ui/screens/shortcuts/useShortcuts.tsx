import { useState } from 'react';

import type { Machine } from '../../../api/generated';
import { usePlatform } from '../../../app/hooks/useRuntime';
import { useVncPrecheck } from '../../../app/shortcuts/useVncPrecheck';
import { buildVncUrl } from '../../../app/shortcuts/vnc';
import { useFeedback } from '../../components/feedback';
import { ADDRESS_KINDS, getAddress, type AddressKind } from './addresses';
import { CopyIpSheet } from './CopyIpSheet';
import { useCopyText } from './useCopyText';
import { VncSheet, type VncProblem } from './VncSheet';

export interface Shortcuts {
  /** Copies the address, or opens the sheet that explains why it is unknown. */
  copyAddress(machine: Machine, kind: AddressKind): void;
  showAddresses(machine: Machine): void;
  openVnc(machine: Machine): Promise<void>;
}

type OpenSheet =
  | { type: 'addresses'; machine: Machine }
  | { type: 'vnc'; machine: Machine; problem: VncProblem; url: string };

/** Copy IP and VNC for a screen. It renders `sheets` outside its list, whose rows are recycled. */
export function useShortcuts() {
  const { linking } = usePlatform();
  const { showToast } = useFeedback();
  const copyText = useCopyText();
  const precheckVnc = useVncPrecheck();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setSheet(null);

  async function openVncUrl(machine: Machine, url: string) {
    const isOpened = await linking.openUrl(url).catch(() => false);
    setSheet(isOpened ? null : { type: 'vnc', machine, problem: 'no_app', url });
  }

  const shortcuts: Shortcuts = {
    showAddresses: (machine) => setSheet({ type: 'addresses', machine }),

    copyAddress(machine, kind) {
      const address = getAddress(machine, kind);
      if (address) void copyText(address, `${ADDRESS_KINDS[kind].label} ${address}`);
      else shortcuts.showAddresses(machine);
    },

    async openVnc(machine) {
      const url = buildVncUrl(machine.lanIp);
      if (!url) return showToast(`The LAN address of ${machine.name} is unknown`, 'error');
      const problem = machine.vncAvailable ? await precheckVnc(machine) : 'sharing_off';
      if (problem) setSheet({ type: 'vnc', machine, problem, url });
      else await openVncUrl(machine, url);
    },
  };

  const sheets = (
    <>
      {sheet?.type === 'addresses' && (
        <CopyIpSheet machineId={sheet.machine.id} onClose={closeSheet} />
      )}
      {sheet?.type === 'vnc' && (
        <VncSheet
          machine={sheet.machine}
          problem={sheet.problem}
          onOpenAnyway={() => openVncUrl(sheet.machine, sheet.url)}
          onCopyAddress={() => {
            closeSheet();
            shortcuts.copyAddress(sheet.machine, 'lan_ip');
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );

  return { shortcuts, sheets };
}
