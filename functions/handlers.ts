import type { EndpointName } from '@/core/api/endpoints';

import { deleteAccount } from './account/deleteAccount';
import { createArenaRoom } from './arena/createArenaRoom';
import { getArenaHistory } from './arena/getArenaHistory';
import { getArenaRoom } from './arena/getArenaRoom';
import { joinArenaRematch } from './arena/joinArenaRematch';
import { joinArenaRoom } from './arena/joinArenaRoom';
import { leaveArenaRoom } from './arena/leaveArenaRoom';
import { listArenaRooms } from './arena/listArenaRooms';
import { reportArenaStatus } from './arena/reportArenaStatus';
import { startArenaMatch } from './arena/startArenaMatch';
import { downloadContent } from './content/downloadContent';
import type { Handler } from './context';
import { refreshEventProgress } from './events/refreshEventProgress';
import { getFriendCodeOwner } from './friends/getFriendCodeOwner';
import { getFriends } from './friends/getFriends';
import { requestFriend } from './friends/requestFriend';
import { updateFriend } from './friends/updateFriend';
import { getLeaderboard } from './leaderboard/getLeaderboard';
import { syncBoardVisibility } from './leaderboard/syncBoardVisibility';
import { getEntitlement } from './membership/getEntitlement';
import { submitReceipt } from './membership/submitReceipt';
import { dismissChallenge } from './pk/dismissChallenge';
import { getPkHistory } from './pk/getPkHistory';
import { getPkOpponents } from './pk/getPkOpponents';
import { getPkOverview } from './pk/getPkOverview';
import { getPkTarget } from './pk/getPkTarget';
import { openChallenge } from './pk/openChallenge';
import { sendChallenge } from './pk/sendChallenge';
import { requestCode } from './signIn/requestCode';
import { verifyCode } from './signIn/verifyCode';
import { downloadChanges } from './sync/downloadChanges';
import { findDeletedAccounts } from './sync/findDeletedAccounts';
import { uploadChanges } from './sync/uploadChanges';
import { checkInToTeam } from './teams/checkInToTeam';
import { createTeam } from './teams/createTeam';
import { createTeamTask } from './teams/createTeamTask';
import { deleteTeamTask } from './teams/deleteTeamTask';
import { disbandTeam } from './teams/disbandTeam';
import { getTeam } from './teams/getTeam';
import { getTeamInvitation } from './teams/getTeamInvitation';
import { joinTeam } from './teams/joinTeam';
import { leaveTeam } from './teams/leaveTeam';
import { listMyTeams } from './teams/listMyTeams';
import { removeTeamMember } from './teams/removeTeamMember';
import { searchTeams } from './teams/searchTeams';
import { transferTeam } from './teams/transferTeam';
import { updateTeam } from './teams/updateTeam';

export const HANDLERS: { [Name in EndpointName]: Handler<Name> } = {
  requestCode,
  verifyCode,
  deleteAccount,
  uploadChanges,
  downloadChanges,
  findDeletedAccounts,
  getEntitlement,
  submitReceipt,
  downloadContent,
  refreshEventProgress,
  getLeaderboard,
  syncBoardVisibility,
  getFriends,
  getFriendCodeOwner,
  requestFriend,
  updateFriend,
  getPkOverview,
  getPkOpponents,
  getPkTarget,
  getPkHistory,
  openChallenge,
  sendChallenge,
  dismissChallenge,
  listArenaRooms,
  getArenaHistory,
  getArenaRoom,
  createArenaRoom,
  joinArenaRoom,
  leaveArenaRoom,
  startArenaMatch,
  reportArenaStatus,
  joinArenaRematch,
  listMyTeams,
  searchTeams,
  getTeamInvitation,
  createTeam,
  joinTeam,
  getTeam,
  leaveTeam,
  checkInToTeam,
  updateTeam,
  removeTeamMember,
  transferTeam,
  disbandTeam,
  createTeamTask,
  deleteTeamTask,
};
