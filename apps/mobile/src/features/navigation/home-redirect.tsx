import { Redirect } from 'expo-router';
import { useContext } from 'react';
import { homeHrefsByStage, StageContext } from './stage';

export function HomeRedirect() {
  return <Redirect href={homeHrefsByStage[useContext(StageContext)]} />;
}
