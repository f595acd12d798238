import type { Machine, MachineRole } from '../../api/generated';

const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** Drops letter case and accents, and the curly apostrophe that macOS puts in computer names. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/’/g, "'")
    .toLowerCase();
}

function matchesQuery(machine: Machine, terms: string[]): boolean {
  if (terms.length === 0) return true;
  const { name, wanIp, wanIpv6, lanIp, localName, role, ownerName } = machine;
  const fields = [name, wanIp, wanIpv6, lanIp, localName, role === 'guest' ? ownerName : null];
  const text = normalizeSearchText(fields.join(' '));
  return terms.every((term) => text.includes(term));
}

/** Online machines first, then by name. */
function compareMachines(first: Machine, second: Machine): number {
  return Number(second.online) - Number(first.online) || collator.compare(first.name, second.name);
}

/** The sorted ids of the machines that have `role` and contain every word of `query`. */
export function listMachineIds(machines: Machine[], role: MachineRole, query: string): string[] {
  const terms = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return machines
    .filter((machine) => machine.role === role && matchesQuery(machine, terms))
    .sort(compareMachines)
    .map(({ id }) => id);
}
