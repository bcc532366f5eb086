import { createContext, useContext } from 'react';

const MapSurvey = createContext(null);

export const useMapSurvey = () => useContext(MapSurvey);

/** On the dashboard: the maps below draw the survey's region from the server, not the device's. */
export default function MapSurveyScope({ survey, children }) {
  return <MapSurvey value={survey}>{children}</MapSurvey>;
}
