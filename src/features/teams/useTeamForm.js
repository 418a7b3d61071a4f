import { yupResolver } from '@hookform/resolvers/yup';
import omit from 'lodash/omit';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { createTeamDefaults, getTeamSchemaContext, teamSchema } from '../../domain/team';
import { selectTeams } from './teamsSlice';

/** Returns the form of `team`, or of a new team when it is undefined. */
export function useTeamForm(team) {
  const teams = useSelector(selectTeams);
  const context = useMemo(() => getTeamSchemaContext(teams, team?.id), [teams, team]);
  return useForm({
    defaultValues: team
      ? omit(team, 'id')
      : { name: '', ...createTeamDefaults('', teams), members: [] },
    resolver: yupResolver(teamSchema),
    context,
  });
}
