package demo

import (
	"github.com/google/uuid"

	"offramp/server/api"
	"offramp/server/internal/model"
)

type needs = []api.Need

const (
	mentalHealth = api.NeedMentalHealth
	substanceUse = api.NeedSubstanceUse
	housing      = api.NeedHousing
	medical      = api.NeedMedical
	food         = api.NeedFood
	otherNeed    = api.NeedOther

	inactiveServiceName = "Armory Overflow Shelter"
)

var directory = []struct {
	name, phone, hours, address string
	categories                  needs
}{
	{"Eastside Crisis Center", "(206) 555-0142", "Open 24 hours", "1820 Alder Street", needs{mentalHealth, housing}},
	{"Mill Street Shelter", "(206) 555-0177", "Intake 6 PM to 2 AM", "44 Mill Street", needs{housing, food}},
	{"County Mobile Crisis Team", "(206) 555-0119", "Daily, 8 AM to midnight", "", needs{mentalHealth}},
	{"Riverton Behavioral Health Clinic", "(206) 555-0104", "Weekdays, 8 AM to 6 PM", "610 Commerce Avenue, Suite 200", needs{mentalHealth, medical}},
	{"Lantern House Peer Respite", "(206) 555-0131", "Open 24 hours, call first", "2317 Orchard Lane", needs{mentalHealth}},
	{"Harborlight Sobering Center", "(206) 555-0156", "Open 24 hours", "95 Dock Street", needs{substanceUse, medical}},
	{"Cedar Bend Detox", "(206) 555-0163 ext. 2", "Admissions daily, 7 AM to 9 PM", "7400 Cedar Bend Road", needs{substanceUse, medical}},
	{"New Current Recovery", "(206) 555-0188", "Monday to Saturday, 9 AM to 7 PM", "318 Foundry Street", needs{substanceUse, mentalHealth}},
	{"Third Avenue Treatment Clinic", "(206) 555-0125", "Walk-in weekdays, 6 AM to 2 PM", "1203 3rd Avenue", needs{substanceUse}},
	{"Willow Family Shelter", "(206) 555-0170", "Phone intake 24 hours", "Address given at intake", needs{housing, otherNeed}},
	{"Front Door Housing Navigation", "(206) 555-0112", "Weekdays, 9 AM to 4 PM", "500 Civic Plaza, Room 110", needs{housing}},
	{"Northgate Youth Drop-In", "(206) 555-0149", "Daily, noon to 10 PM, ages 12 to 24", "88 Northgate Way", needs{housing, food, mentalHealth}},
	{"Riverton Community Health Center", "(206) 555-0101", "Weekdays, 7:30 AM to 7 PM", "2750 River Road", needs{medical}},
	{"Street Medicine Van", "(206) 555-0194", "Tuesday to Saturday, 10 AM to 6 PM", "", needs{medical, substanceUse}},
	{"Southside Food Bank", "(206) 555-0137", "Monday, Wednesday and Friday, 10 AM to 3 PM", "4102 Granary Street", needs{food}},
	{"Open Table Kitchen", "(206) 555-0182", "Meals daily at noon and 5 PM", "27 Chapel Street", needs{food}},
	{"Senior Connections", "(206) 555-0108", "Weekdays, 8:30 AM to 5 PM", "960 Maple Court", needs{medical, food, otherNeed}},
	{"Veterans Outreach Office", "(206) 555-0166", "Weekdays, 8 AM to 4:30 PM", "1415 Armory Drive", needs{mentalHealth, housing, otherNeed}},
	{"Riverton Legal Aid and ID Clinic", "(206) 555-0153", "Tuesday and Thursday, 9 AM to 3 PM", "212 Court Street", needs{otherNeed}},
	{inactiveServiceName, "(206) 555-0199", "Severe weather nights only", "1400 Armory Drive", needs{housing}},
}

func buildServices(agencyID uuid.UUID) []model.Service {
	services := make([]model.Service, len(directory))
	for index, entry := range directory {
		services[index] = model.Service{
			ID: uuid.New(), AgencyID: agencyID, Name: entry.name, Categories: entry.categories,
			Phone: entry.phone, Hours: entry.hours, Address: entry.address, Active: entry.name != inactiveServiceName,
		}
	}
	return services
}
