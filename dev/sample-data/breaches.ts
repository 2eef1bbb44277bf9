/** Listed in every sample breach. */
export const BREACHED_EXAMPLE_ADDRESS = 'leaked@mail.example';

/** Fictional breaches in the HIBP format, by `Name`. */
export const SAMPLE_BREACHES = {
  GardenSupplyClub: {
    Title: 'Garden Supply Club',
    BreachDate: '2026-03-14',
    DataClasses: ['Email addresses', 'Passwords', 'Phone numbers'],
  },
  HarborCruises: {
    Title: 'Harbor Cruises',
    BreachDate: '2025-08-02',
    DataClasses: ['Credit cards', 'Dates of birth', 'Email addresses', 'Names', 'Passport numbers'],
  },
  RecipeExchange: {
    Title: 'Recipe Exchange',
    BreachDate: '2021-11-20',
    DataClasses: ['Email addresses', 'Usernames'],
  },
};
