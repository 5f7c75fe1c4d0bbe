// Mocks Reanimated, gesture-handler and linking, and adds the route matchers.
import 'expo-router/testing-library';
