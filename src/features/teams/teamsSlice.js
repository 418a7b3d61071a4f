import { collectionAdapter, createCollectionReducer } from '../../store/createCollectionReducer';

export const teamsReducer = createCollectionReducer('teams');

export const {
  selectAll: selectTeams,
  selectById: selectTeam,
  selectEntities: selectTeamsById,
  selectTotal: selectTeamCount,
} = collectionAdapter.getSelectors(state => state.teams);
