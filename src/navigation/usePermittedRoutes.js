import {useMembership} from '../hooks/useWorkspace';

/** Return those of `routes` that need no `permission`, or one that the user has. */
export function usePermittedRoutes(routes) {
  const {permissions} = useMembership();
  return routes.filter(({permission}) => !permission || permissions.includes(permission));
}
