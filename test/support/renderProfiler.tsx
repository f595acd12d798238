import { memo, Profiler } from 'react';

let renderedIds = [];

// A list mounts its off-screen rows gradually, so mounts are not counted.
function recordRender(id, phase) {
  if (phase !== 'mount') renderedIds.push(id);
}

/**
 * Replaces the export `name` of `module` with the same component inside a React Profiler. The
 * wrapper is memoized only if the component is, so it adds no render and hides none.
 */
export function profileComponent(module, name, getKey): void {
  const Component = module[name];
  function ProfiledComponent(props) {
    return (
      <Profiler id={`${name} ${getKey(props)}`} onRender={recordRender}>
        <Component {...props} />
      </Profiler>
    );
  }
  const isMemoized = Component.$$typeof === Symbol.for('react.memo');
  module[name] = isMemoized ? memo(ProfiledComponent) : ProfiledComponent;
}

/** Returns "NAME KEY" for each update of a profiled component during `action`, sorted. */
export async function listRenders(action: () => Promise<unknown>): Promise<string[]> {
  renderedIds = [];
  await action();
  return [...renderedIds].sort();
}
