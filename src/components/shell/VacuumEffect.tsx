import { useVacuum } from '@/hooks/shell/useVacuum';

/** A component of its own, so that it can mount late: every query waits for a running vacuum. */
export function VacuumEffect(): null {
  useVacuum();
  return null;
}
