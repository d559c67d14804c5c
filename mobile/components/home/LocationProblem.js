import { useLocationProblem } from '../../hooks/home/useObstacle.js';
import { Banner } from '../ui/index.js';

/** Says why the position is not being shared as it should, and how to mend it. Otherwise it draws nothing. */
export function LocationProblem() {
  const problem = useLocationProblem();
  return problem && <Banner tone="warning" {...problem} />;
}
