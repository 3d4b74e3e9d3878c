# Each key is described in ../../town-data.ts.

- name: Shear Delight
  shop: hairdresser
  address: 8 Sheep Street
  opening_hours: Tu-Fr 09:00-18:00; Sa 08:30-15:00
  wheelchair: yes
  phone: +44 1632 960569
  website: https://shear-delight.example
  description: Cuts and colour in a former wool store.
  shopfront: { paint: plum, display: haircuts, light: day }

- name: Özdemir's Barbers
  shop: hairdresser
  address: 6 Fish Street
  opening_hours: Mo-Sa 08:30-18:30
  wheelchair: limited
  phone: +44 1632 960576
  description: Hot-towel shaves and a glass of tea. No appointments.
  shopfront: { paint: black, display: haircuts, light: morning }

- name: Stillwater Spa
  shop: beauty
  address: 9 Mill Lane
  opening_hours: Tu-Su 10:00-20:00
  wheelchair: yes
  phone: +44 1632 960583
  email: hello@stillwater-spa.example
  website: https://stillwater-spa.example
  description: Massage and a cedar sauna that looks out on the river.

- name: Riverclay Pottery
  craft: pottery
  address: 6 Tanners' Row
  opening_hours: We-Su 10:00-17:00
  wheelchair: yes
  phone: +44 1632 960590
  email: hello@riverclay-pottery.example
  website: https://riverclay-pottery.example
  description: Slipware thrown from river clay. Have a go on the wheel on Saturday mornings.
  shopfront: { paint: cream, display: pottery, light: autumn }

- name: Tickell Clock Repairs
  craft: clockmaker
  address: 9 Silver Street
  opening_hours: Tu-Fr 09:00-12:30,14:00-17:00
  wheelchair: no
  phone: +44 1632 960597
  description: >-
    Keepers of the Guildhall clock. Worth passing at noon, when everything strikes at once.
  shopfront: { paint: green, display: antiques, light: night }

- name: Anvil Forge
  craft: blacksmith
  address: 13 Tanners' Row
  wheelchair: yes
  phone: +44 1632 960604
  email: hello@anvil-forge.example
  description: Gates, weathervanes and most of the hanging signs in town.

- name: Overwater Brewery
  craft: brewery
  address: 9 Brewery Street
  opening_hours: Mo-Fr 09:00-17:00; Sa 10:00-14:00
  wheelchair: limited
  phone: +44 1632 960611
  email: hello@overwater-brewery.example
  website: https://overwater-brewery.example
  description: >-
    Brewers of Bishop's Baggage and Postern Porter. Tours on Fridays end in the sample room.
  shopfront: { paint: navy, display: beer, light: day }

- name: Søren Holt, Violin Maker
  craft: musical_instrument
  address: 15 Vicarage Lane
  wheelchair: no
  email: hello@soren-holt.example
  website: https://soren-holt.example
  description: >-
    New instruments and careful repairs. Visitors are welcome to watch through the window.

- name: Suds Launderette
  shop: laundry
  address: 45 Wharf Road
  opening_hours: Mo-Su 07:00-21:00
  wheelchair: yes
  phone: +44 1632 960618
  description: Service washes, and a machine big enough for a sleeping bag.

- name: Far & Wide Travel
  shop: travel_agency
  address: 25 High Street
  opening_hours: Mo-Fr 09:00-17:30; Sa 09:00-13:00
  wheelchair: yes
  phone: +44 1632 960625
  email: hello@far-and-wide-travel.example
  website: https://far-and-wide-travel.example
  description: Specialists in getting almost anywhere by train.
  shopfront: { paint: teal, display: travel, light: sunset }

- name: Pilcrow Press
  shop: copyshop
  address: 11 Cooper Street
  opening_hours: Mo-Fr 08:30-17:00
  wheelchair: yes
  phone: +44 1632 960632
  email: hello@pilcrow-press.example
  website: https://pilcrow-press.example
  description: Photocopies at the front, letterpress at the back.

- name: Bevan's Garage
  shop: car_repair
  address: 4 Gas Street
  opening_hours: Mo-Fr 08:00-18:00; Sa 08:00-12:00
  phone: +44 1632 960639
  description: Repairs, tyres and recovery.

- name: Quill, Okafor & Quill
  office: lawyer
  address: 8 Church Street
  opening_hours: Mo-Fr 09:00-17:00; PH off
  wheelchair: limited
  phone: +44 1632 960646
  email: hello@quill.example
  website: https://quill.example
  description: Solicitors and commissioners for oaths.

- name: Hearth & Gable
  office: estate_agent
  address: 13 Sheep Street
  opening_hours: Mo-Fr 09:00-17:30; Sa 09:00-14:00
  wheelchair: yes
  phone: +44 1632 960653
  email: hello@hearth-and-gable.example
  website: https://hearth-and-gable.example
  description: Sales, lettings and holiday cottages.

- name: Withen Woollens
  office: company
  address: 20 Dyers' Lane
  opening_hours: Mo-Fr 08:00-16:30
  wheelchair: yes
  phone: +44 1632 960660
  email: hello@withen-woollens.example
  website: https://withen-woollens.example
  description: The last weaving shed in the valley makes blankets on looms from 1948.
