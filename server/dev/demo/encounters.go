package demo

import "offramp/server/api"

// encounter is an invented call. incidentType applies to the fire template and offense to the police one.
type encounter struct {
	locationNotes []string
	needs         needs
	// riskScores holds the suicide, violence and medical scores.
	riskScores   [3]int
	ageRange     api.AgeRange
	narrative    string
	offense      api.OffenseLevel
	incidentType api.IncidentType
}

var encountersByDiscipline = map[api.Discipline][]encounter{
	api.DisciplinePolice: {
		{
			locationNotes: []string{"Library, east door", "City Hall steps", "Post office lobby"},
			needs:         needs{mentalHealth, housing}, riskScores: [3]int{2, 0, 1}, ageRange: api.AgeRangeN3544, offense: api.OffenseLevelMisdemeanor,
			narrative: "Staff called about a person who would not leave at closing. Calm after ten minutes of talking. Asked for somewhere to stay tonight.",
		},
		{
			locationNotes: []string{"Transit center, bay 4", "Route 12 bus stop", "Union Station platform"},
			needs:         needs{mentalHealth}, riskScores: [3]int{1, 1, 0}, ageRange: api.AgeRangeN2534, offense: api.OffenseLevelMisdemeanor,
			narrative: "Shouting at passengers and pacing. Ran out of medication last week and has barely slept. Settled once we moved away from the crowd.",
		},
		{
			locationNotes: []string{"5th Ave underpass", "Rail yard fence", "Riverwalk, north end"},
			needs:         needs{housing, food}, riskScores: [3]int{0, 0, 1}, ageRange: api.AgeRangeN4554, offense: api.OffenseLevelNone,
			narrative: "Welfare check on a person sleeping outside in wet clothes. Lost their room two months ago and their ID was stolen. Had not eaten since yesterday.",
		},
		{
			locationNotes: []string{"Harbor Park", "Dock Street lot", "Foundry Street alley"},
			needs:         needs{substanceUse}, riskScores: [3]int{0, 1, 2}, ageRange: api.AgeRangeN2534, offense: api.OffenseLevelMisdemeanor,
			narrative: "Intoxicated and unsteady near traffic. Cooperative. Was sober for eight months until losing a job, and talked about going back to treatment.",
		},
		{
			locationNotes: []string{"Alder Court Apartments", "College Way dorms", "Orchard Lane duplex"},
			needs:         needs{mentalHealth}, riskScores: [3]int{3, 0, 0}, ageRange: api.AgeRangeN1824, offense: api.OffenseLevelNone,
			narrative: "Roommate called after a worrying message. Confirmed thoughts of suicide, no injuries. Spoke with the crisis line while we waited together.",
		},
		{
			locationNotes: []string{"Granary Street Market", "Corner store, 9th and Pine"},
			needs:         needs{food, otherNeed}, riskScores: [3]int{0, 0, 0}, ageRange: api.AgeRangeN5564, offense: api.OffenseLevelMisdemeanor,
			narrative: "Stopped by the manager with unpaid groceries. Benefits lapsed after a missed renewal letter. Embarrassed and cooperative throughout.",
		},
		{
			locationNotes: []string{"Birch Street, front yard", "Lakeview Motel, room 14"},
			needs:         needs{mentalHealth, substanceUse}, riskScores: [3]int{1, 2, 1}, ageRange: api.AgeRangeN3544, offense: api.OffenseLevelFelony,
			narrative: "Family reported broken car windows after three days without sleep. Believed they were being followed. Kept our distance and talked for forty minutes.",
		},
	},
	api.DisciplineFire: {
		{
			locationNotes: []string{"Gas station restroom, River Road", "Harbor Park pavilion", "Parking garage, level 2"},
			needs:         needs{substanceUse, medical}, riskScores: [3]int{1, 0, 3}, ageRange: api.AgeRangeN2534, incidentType: api.IncidentTypeOverdose,
			narrative: "Found with slow breathing by a passerby. Awake and talking four minutes after naloxone. Left a kit with a friend and showed how to use it.",
		},
		{
			locationNotes: []string{"Maple Court, unit 6", "Hillcrest Senior Apartments", "Elm Street bungalow"},
			needs:         needs{medical, food}, riskScores: [3]int{0, 0, 2}, ageRange: api.AgeRangeN65Plus, incidentType: api.IncidentTypeLiftAssist,
			narrative: "Third fall this month, no injury. Lives alone, with little food in the kitchen and several unopened prescriptions.",
		},
		{
			locationNotes: []string{"Northgate Mall food court", "Laundromat, 3rd Avenue", "Community college gym"},
			needs:         needs{mentalHealth}, riskScores: [3]int{1, 0, 1}, ageRange: api.AgeRangeN1824, incidentType: api.IncidentTypeBehavioral,
			narrative: "Called for chest tightness. Vital signs normal and symptoms eased with slow breathing. Reports frequent panic attacks and has no counselor.",
		},
		{
			locationNotes: []string{"Van at the boat launch", "Tent behind the Armory", "Mill Street footbridge"},
			needs:         needs{housing, medical}, riskScores: [3]int{0, 0, 2}, ageRange: api.AgeRangeN5564, incidentType: api.IncidentTypeWelfareCheck,
			narrative: "Cold, with a foot wound that is not healing. Diabetic and out of test strips. Cleaned and dressed the wound.",
		},
		{
			locationNotes: []string{"Commerce Avenue bench", "Ferry terminal", "Chapel Street doorway"},
			needs:         needs{substanceUse, housing}, riskScores: [3]int{0, 1, 1}, ageRange: api.AgeRangeN4554, incidentType: api.IncidentTypeAlteredMentalStatus,
			narrative: "Drowsy and smelling of alcohol. Blood sugar normal, no sign of a head injury. Known to the crew from earlier calls.",
		},
	},
}
