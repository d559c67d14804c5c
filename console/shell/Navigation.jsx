import { Badge } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';
import { useApiQuery } from '../hooks/useApiQuery.js';
import { useStaff } from '../hooks/useStaff.js';
import { GROUPS, pages } from './pages.js';
import classes from './shell.module.css';

const MOST_COUNTED = 20;

function useWaiting([route, query, refreshOn] = []) {
  return useApiQuery(route, { query: { ...query, limit: MOST_COUNTED } }, { refreshOn, enabled: Boolean(route) }).data;
}

function Waiting({ list, secondList }) {
  const lists = [useWaiting(list), useWaiting(secondList)].filter(Boolean);
  const count = lists.flatMap(({ items }) => items).length;
  if (!count) return null;
  return (
    <Badge ms="auto" px={7} className={classes.waiting}>
      <bdi dir="ltr">
        {count}
        {lists.some(({ nextCursor }) => nextCursor) && '+'}
      </bdi>
    </Badge>
  );
}

export function Navigation({ onNavigate }) {
  const { t } = useTranslation('shell');
  const { can } = useStaff();
  const groups = GROUPS.map((group) => [group, pages.filter((page) => page.group === group && can(page.needs))]);

  return (
    <div className={classes.links}>
      {groups
        .filter(([, members]) => members.length)
        .map(([group, members]) => (
          <div key={group}>
            <div className={classes.group}>{t(`groups.${group}`)}</div>
            {members.map(({ name, icon: Icon, waiting, alsoWaiting }) => (
              <NavLink key={name} to={`/${name}`} className={classes.link} onClick={onNavigate}>
                <Icon size={18} />
                <span>{t(`${name}:title`)}</span>
                {waiting && <Waiting list={waiting} secondList={alsoWaiting} />}
              </NavLink>
            ))}
          </div>
        ))}
    </div>
  );
}
