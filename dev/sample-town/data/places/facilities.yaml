# Each key is described in ../../town-data.ts.

- name: Visitor Centre
  tourism: information
  information: office
  address: 13 Market Square
  opening_hours: Mo-Sa 09:30-17:00; Su,PH 10:00-14:00
  wheelchair: yes
  phone: +44 1632 960408
  email: hello@visitor-centre.example
  website: https://visitor-centre.example
  description: >-
    Maps, left luggage and wheelchairs to borrow. A guided walk leaves from the door at eleven.
  shopfront: { paint: navy, display: travel, light: day }

- amenity: toilets
  fee: no
  position: -30,-24
  opening_hours: 24/7
  wheelchair: yes

- amenity: toilets
  fee: no
  position: 428,72
  opening_hours: Mo-Su 08:00-18:00
  wheelchair: yes

- amenity: toilets
  position: 132,316
  opening_hours: Mo-Su 10:00-18:00
  wheelchair: no

- amenity: drinking_water
  position: 378,160

- amenity: atm
  position: 30,-27
  opening_hours: 24/7
  wheelchair: yes

- name: Lloyd & Rao Pharmacy
  amenity: pharmacy
  address: 2 High Street
  opening_hours: Mo-Fr 08:30-13:00,14:00-18:00; Sa 09:00-13:00; PH off
  wheelchair: yes
  phone: +44 1632 960415
  website: https://lloyd-and-rao-pharmacy.example
  description: >-
    Prescriptions and advice at a mahogany counter. The out-of-hours rota is posted on the door.
  shopfront: { paint: green, display: medicines, light: day }

- name: Westgate Pharmacy
  amenity: pharmacy
  address: 5 Westgate Road
  opening_hours: Mo-Sa 08:00-22:00; Su 10:00-16:00
  wheelchair: yes
  phone: +44 1632 960422

- name: The Talbot Hotel
  tourism: hotel
  address: 1 Sheep Street
  opening_hours: 24/7
  wheelchair: yes
  phone: +44 1632 960429
  email: hello@talbot-hotel.example
  website: https://talbot-hotel.example
  description: >-
    Twenty-two rooms around a galleried yard. Ask for one at the back if you would rather not hear
    the market set up.
  shopfront: { paint: black, display: tea, light: autumn }

- name: Damson Cottage B&B
  tourism: guest_house
  address: 5 Damson Way
  wheelchair: no
  phone: +44 1632 960436
  email: hello@damson-cottage-bandb.example
  website: https://damson-cottage-bandb.example
  description: Three rooms, an orchard, and eggs from hens you will have met.

- name: Maltings Hostel
  tourism: hostel
  address: 10 Malt Lane
  opening_hours: Mo-Su 08:00-10:00,16:00-22:00
  wheelchair: yes
  phone: +44 1632 960443
  email: hello@maltings-hostel.example
  website: https://maltings-hostel.example
  description: Bunks and family rooms in the old malthouse, with a drying room for walkers.

- name: Lammas Meadow Campsite
  tourism: camp_site
  position: -470,-215
  opening_hours: Apr-Oct 08:00-20:00
  wheelchair: limited
  phone: +44 1632 960450
  website: https://lammas-meadow-campsite.example
  description: Thirty riverside pitches. Campfires are allowed; radios are not.

- name: Dragon Playground
  leisure: playground
  position: 520,258
  wheelchair: yes
  description: A twelve-metre oak dragon to climb on, with a slide for a tongue.

- name: Corn Hall Theatre
  amenity: theatre
  address: 8 Cooper Street
  opening_hours: Tu-Sa 12:00-22:30
  wheelchair: yes
  phone: +44 1632 960457
  email: hello@corn-hall-theatre.example
  website: https://corn-hall-theatre.example
  description: Touring plays, folk nights and a pantomime that sells out by September.
  shopfront: { paint: red, display: theatre, light: night }

- name: The Electric Picture House
  amenity: cinema
  address: 17 Broad Street
  opening_hours: Mo-Fr 17:00-23:00; Sa-Su 13:00-23:00
  wheelchair: yes
  phone: +44 1632 960464
  website: https://electric-picture-house.example
  description: >-
    One screen since 1913. There is still an interval, and ices are still brought round.

- name: Withenford Library
  amenity: library
  address: 12 Church Street
  opening_hours: Mo,We,Fr 09:30-17:00; Tu,Th 09:30-19:00; Sa 09:30-13:00; PH off
  wheelchair: yes
  phone: +44 1632 960471
  email: hello@withenford-library.example
  website: https://withenford-library.example
  description: Free Wi-Fi, a local history room and the warmest armchairs in town.

- name: Post Office
  amenity: post_office
  address: 16 High Street
  opening_hours: Mo-Fr 09:00-17:30; Sa 09:00-12:30; PH off
  wheelchair: yes
  phone: +44 1632 960478

- name: Drovers' Building Society
  amenity: bank
  address: 10 High Street
  opening_hours: Mo-Fr 09:30-16:30; PH off
  wheelchair: yes
  phone: +44 1632 960485
  website: https://drovers-building-society.example

- name: Orchard Surgery
  amenity: doctors
  address: 4 Orchard Road
  opening_hours: Mo-Fr 08:00-18:30
  wheelchair: yes
  phone: +44 1632 960492
  website: https://orchard-surgery.example
  description: >-
    Sees visitors as temporary patients. Ring before ten for an appointment on the same day.

- name: Bell Lane Dental Practice
  amenity: dentist
  address: 13 Bell Lane
  opening_hours: Mo-Th 08:30-12:30,13:30-17:00; Fr 08:30-13:00
  wheelchair: limited
  phone: +44 1632 960499
  email: hello@bell-lane-dental-practice.example

- name: Withenford Cottage Hospital
  amenity: hospital
  building: hospital
  outline: -520,150 -520,128 -470,112 -456,114 -456,146 -470,150 -472,132 -506,142 -506,156
  opening_hours: 24/7
  wheelchair: yes
  phone: +44 1632 960506
  website: https://withenford-cottage-hospital.example
  description: The minor injuries unit is open day and night, without an appointment.

- name: Police Station
  amenity: police
  address: 10 Town Wall
  opening_hours: Mo-Sa 08:00-20:00
  wheelchair: yes
  phone: +44 1632 960513
  description: Lost property is kept here for 28 days.

- name: Withen Lido
  leisure: sports_centre
  sport: swimming
  position: 505,-108
  opening_hours: May-Sep Mo-Su 07:00-19:00
  wheelchair: yes
  phone: +44 1632 960520
  website: https://withen-lido.example
  description: An open-air pool of 1935, described by its volunteers as heated.

- name: St Aldith's Primary School
  amenity: school
  building: school
  outline: -392,186 -345,172 -340,188 -372,198 -367,216 -382,220
  wheelchair: yes
  phone: +44 1632 960527
  website: https://st-aldiths-primary-school.example
