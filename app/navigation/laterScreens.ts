// Every other screen, by its name in `screens`. A browser fetches these just after the first paint.
export { SettingsScreen as Settings } from '../account/SettingsScreen';
export { SyncScreen as Sync } from '../account/SyncScreen';
export { CourseScreen as Course } from '../course/CourseScreen';
export { EditCourseScreen as EditCourse } from '../course/EditCourseScreen';
export { NewCourseScreen as NewCourse } from '../course/NewCourseScreen';
export { GroupScreen as Group } from '../group/GroupScreen';
export { InviteScreen as Invite } from '../group/InviteScreen';
export { NewGroupScreen as NewGroup } from '../group/NewGroupScreen';
export { StatsScreen as Stats } from '../player/StatsScreen';
export { CardScreen as Card } from '../round/CardScreen';
export { EditRoundScreen as EditRound } from '../round/EditRoundScreen';
export { EndRoundScreen as EndRound } from '../round/EndRoundScreen';
export { LeaderboardScreen as Leaderboard } from '../round/LeaderboardScreen';
export { NewRoundScreen as NewRound } from '../round/NewRoundScreen';
export { RecapScreen as Recap } from '../round/RecapScreen';
export { RoundScreen as Round } from '../round/RoundScreen';
export { TrackRoundScreen as TrackRound } from '../round/TrackRoundScreen';
