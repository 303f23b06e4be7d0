import { Text } from "react-native";

export const App = () => <Text>Team Mileage</Text>;
