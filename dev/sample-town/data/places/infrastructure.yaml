# Each key is described in ../../town-data.ts.

- name: Withenford Station
  railway: station
  building: train_station
  outline: 50,-492 30,-494 30,-510 78,-510 78,-494
  opening_hours: Mo-Sa 05:30-23:30; Su 08:00-22:00
  wheelchair: yes
  phone: +44 1632 960534
  website: https://withenford-station.example
  description: >-
    Hourly trains along the valley, and steam on summer weekends. The market square is a level
    walk of eight minutes, over the Old Bridge.
  pictures:
    - { scene: station, light: day, caption: A steam special at platform one }
    - { scene: station, light: night, caption: The last train of the day }

- name: Sheep Street
  highway: bus_stop
  position: 104,6
  wheelchair: yes
  description: Routes 1 and 4, for the station and the hospital.

- name: Station Forecourt
  highway: bus_stop
  position: 68,-476
  wheelchair: yes
  description: All routes stop here.

- name: Priory Park Gates
  highway: bus_stop
  position: 274,116
  wheelchair: yes

- name: Cottage Hospital
  highway: bus_stop
  position: -478,86
  wheelchair: yes

- name: Castle Drive
  highway: bus_stop
  position: 280,274
  wheelchair: yes
  description: Alight here for the step-free way to the castle.

- name: Westgate Car Park
  amenity: parking
  fee: yes
  outline: -408,20 -352,8 -360,-28 -412,-20
  opening_hours: 24/7
  wheelchair: yes
  description: >-
    The nearest car park to High Street, with 120 spaces. Free after six and on Sundays.

- amenity: parking
  outline: 95,-478 170,-473 172,-500 96,-505
  wheelchair: yes

- amenity: parking
  outline: 278,330 312,334 308,378 268,374
  opening_hours: Mo-Su 09:00-19:00

- name: Station Taxis
  amenity: taxi
  position: 34,-476
  opening_hours: 24/7
  wheelchair: yes
  phone: +44 1632 960541

- name: Withen River Trips
  amenity: ferry_terminal
  position: 170,-170
  opening_hours: Apr-Oct Mo-Su 10:00-17:00
  wheelchair: limited
  phone: +44 1632 960548
  email: hello@withen-river-trips.example
  website: https://withen-river-trips.example
  description: >-
    Forty minutes to the weir and back aboard the Lady Aldith. Rowing boats by the hour.
  pictures:
    - { scene: quay, light: morning, caption: The landing stage }

- name: Valley Bike Hire
  amenity: bicycle_rental
  address: 15 Station Road
  opening_hours: Mo-Su 09:00-18:00
  phone: +44 1632 960555
  website: https://valley-bike-hire.example
  description: Town bikes, tandems and e-bikes, with a map of the quiet lanes.

- amenity: charging_station
  position: -346,4
  opening_hours: 24/7

- name: Foundry Road Filling Station
  amenity: fuel
  address: 9 Foundry Road
  opening_hours: Mo-Su 06:00-22:00
  wheelchair: yes
  phone: +44 1632 960562
