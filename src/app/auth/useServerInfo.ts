import { useEffect, useState } from 'react';

import { getServerInfo, type ServerInfo } from '../../api/generated';
import { useRuntime } from '../hooks/useRuntime';

/** Undefined until the server answers. A failure is left for the form's own request to report. */
export function useServerInfo(serverAddress: string): ServerInfo | undefined {
  const runtime = useRuntime();
  const [serverInfo, setServerInfo] = useState<ServerInfo>();

  useEffect(() => {
    const controller = new AbortController();
    const client = runtime.createPublicClient(serverAddress);
    getServerInfo({ client, signal: controller.signal }).then(
      (response) => setServerInfo(response.data),
      () => undefined,
    );
    return () => controller.abort();
  }, [runtime, serverAddress]);

  return serverInfo;
}
