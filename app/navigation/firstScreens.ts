// The screens that the app starts on. They and all that they import make up the web's first load.
export { SignInScreen as SignIn } from '../account/SignInScreen';
export { JoinScreen as Join } from '../group/JoinScreen';
export { HomeScreen as Home } from '../home/HomeScreen';
export { ScoreScreen as Score } from '../round/ScoreScreen';
